import { expect, test } from 'vitest';
import { createEmail, readMailedCode } from '../support/accounts';
import { createDeployment } from '../support/deployment';
import { OUTAGES, startTcpProxy } from '../support/tcp-proxy';

test.each(OUTAGES)(
  'a code request gets a 503 while SMTP %s, and is mailed when it is back',
  async (_, injectFault) => {
    const { setupServer, startProcess } = await createDeployment();
    const { hostname: host, port } = new URL(setupServer.services.settings.SMTP_URL);
    const proxy = await startTcpProxy({ host, port });
    const { client } = await startProcess({ SMTP_URL: `smtp://127.0.0.1:${proxy.port}` });
    const email = createEmail();

    injectFault(proxy);
    expect(await client.post('/auth/code', { email })).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('Não foi possível enviar o e-mail') },
    });

    await proxy.restoreService();
    await client.post('/auth/code', { email });
    expect(readMailedCode(setupServer, email)).toBeDefined();
  },
);
