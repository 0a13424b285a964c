const FRAME_ID = 'print-frame';

/** expo-print ignores its `html` option in browsers and prints the app's own page. */
export async function printHtml(html: string): Promise<void> {
  // The frame stays until the next call, because `print()` does not block in every browser.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, srcdoc: html, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
