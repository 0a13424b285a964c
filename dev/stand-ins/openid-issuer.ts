import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { OpenIdProvider } from '@diario/server/features/accounts/openid-provider';
import { JWKStore, OAuth2Issuer, OAuth2Service, type JWK } from 'oauth2-mock-server';

const CLIENT_ID = 'diario-development';

export function generateSigningKey(): Promise<JWK> {
  return new JWKStore().generate('RS256');
}

const AUTHORIZATION_PAGE = `<!doctype html>
<html lang="pt-BR">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Google de desenvolvimento</title>
<style>
  body { font: 16px/1.4 system-ui; max-width: 24rem; margin: 2rem auto; padding: 0 1rem }
  input, button { font: inherit; box-sizing: border-box; width: 100%; margin: .3rem 0; padding: .7rem }
</style>
<h1>Google de desenvolvimento</h1>
<p>Esta página substitui o Google neste computador. Digite qualquer endereço.</p>
<form method="post">
  <label>E-mail <input name="email" type="email" required autofocus></label>
  <button>Continuar</button>
  <button name="error" value="access_denied" formnovalidate>Cancelar</button>
</form>`;

/** The claims of a Gmail account or, for any other domain, of a Google Workspace account. */
function buildAccountClaims(email: string) {
  const domain = email.split('@')[1];
  return {
    sub: createHash('sha256').update(email).digest('hex'),
    email,
    email_verified: true,
    hd: domain === 'gmail.com' ? undefined : domain,
  };
}

/** An OpenID issuer on loopback. It adds the implicit flow, which oauth2-mock-server lacks. */
export async function startOpenIdIssuer(signingKey?: JWK) {
  const issuer = new OAuth2Issuer();
  const service = new OAuth2Service(issuer);
  await issuer.keys.add(signingKey ?? (await generateSigningKey()));

  function signIdToken(email: string, claimOverrides: object = {}): Promise<string> {
    const claims = {
      aud: CLIENT_ID,
      ...buildAccountClaims(email.toLowerCase()),
      ...claimOverrides,
    };
    return issuer.buildToken({
      scopesOrTransform: (_header, payload) => Object.assign(payload, claims),
    });
  }

  async function buildRedirectUrl(request: IncomingMessage, query: URLSearchParams) {
    const { email = '', error } = Object.fromEntries(new URLSearchParams(await text(request)));
    const claims = { aud: query.get('client_id'), nonce: query.get('nonce') };
    const fragment = new URLSearchParams({ state: query.get('state') ?? '' });
    if (error) fragment.set('error', error);
    else fragment.set('id_token', await signIdToken(email, claims));
    return `${encodeURI(query.get('redirect_uri') ?? '')}#${fragment}`;
  }

  const httpServer = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(`${issuer.url}${request.url}`);
    if (pathname !== '/authorize') {
      service.requestHandler(request, response);
    } else if (request.method === 'POST') {
      response.writeHead(303, { location: await buildRedirectUrl(request, searchParams) }).end();
    } else {
      response
        .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
        .end(AUTHORIZATION_PAGE);
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  issuer.url = url;

  async function close(): Promise<void> {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  }

  const provider: OpenIdProvider = {
    issuers: [url],
    jwksUrl: `${url}/jwks`,
    authorizationUrl: `${url}/authorize`,
  };
  return { provider, clientId: CLIENT_ID, signIdToken, close };
}
