import { formatInviteCode } from '@diario/core/rules/invite-codes';
import escapeHtml from 'escape-html';
import { renderSVG } from 'uqr';

/** The margin, in modules, that the QR standard requires. */
const QUIET_ZONE_SIZE = 4;

interface Invite {
  academyName: string;
  inviteCode: string;
  url: string;
}

/** Black on white in either theme, since some scanners cannot read an inverted code. */
export function renderQrCode(url: string): string {
  return renderSVG(url, { ecc: 'M', border: QUIET_ZONE_SIZE });
}

export function formatInviteMessage({ academyName, inviteCode, url }: Invite): string {
  return `Entre em ${academyName} no Diário de Treino: ${url}\nSe já tem o app, busque pelo código ${formatInviteCode(inviteCode)}.`;
}

export function renderInvitePoster({ academyName, inviteCode, url }: Invite): string {
  return `<!doctype html>
<html lang="pt-BR">
  <meta charset="utf-8" />
  <title>Convite · ${escapeHtml(academyName)}</title>
  <style>
    @page { margin: 18mm; }
    body { font: 16pt system-ui, sans-serif; text-align: center; overflow-wrap: anywhere; }
    h1, strong { font-size: 32pt; }
    svg { width: 120mm; height: 120mm; }
  </style>
  <h1>${escapeHtml(academyName)}</h1>
  <p>Aponte a câmera e entre na nossa turma no Diário de Treino.</p>
  ${renderQrCode(url)}
  <p>Já tem o app? Busque a academia pelo código</p>
  <strong>${escapeHtml(formatInviteCode(inviteCode))}</strong>
  <p><small>${escapeHtml(url)}</small></p>
</html>`;
}
