/** On Android, `close` has no effect on a socket that is still connecting, which then opens. */
export class PhoneSocket extends WebSocket {
  override close(code?: number, reason?: string): void {
    this.onopen = () => super.close(code, reason);
    super.close(code, reason);
  }
}
