import { postRoutes } from '@diario/core/api/posts';
import { CLOSE_CODES } from '@diario/core/api/wall-socket';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { TODAY } from '../support/inputs';
import {
  buildPage,
  buildPerson,
  buildPost,
  buildPostChange,
  buildTechniquePost,
} from '../support/wall-replies';
import { fillField, listSentInputs, pressControl } from './support/actions';
import { USER_ID } from './support/render-app';
import { renderWall } from './support/render-wall';

const EMPTY_TITLE = 'O mural ainda está vazio';

async function renderEmptyWall(options?) {
  const wall = await renderWall(options);
  await screen.findByText(EMPTY_TITLE);
  return wall;
}

describe('the wall', () => {
  it("shows a day's check-ins as one card", async () => {
    const day = { id: TODAY, kind: 'day', localDate: TODAY, sequence: 0 };
    await renderWall({ entries: [{ ...day, personCount: 200, people: [buildPerson()] }] });
    expect(await screen.findByRole('button', { name: '200 treinaram hoje' })).toBeVisible();
  });

  it('shows a pinned announcement above a newer post', async () => {
    const pinned = buildPost({ text: 'Texto fixado', pinned: true });
    await renderWall({ entries: [buildPost({ text: 'Texto novo' }), pinned] });
    expect((await screen.findAllByText(/^Texto/))[0]).toHaveTextContent('Texto fixado');
  });

  it('shows a live post without refetching', async () => {
    const { receiveMessage, client } = await renderEmptyWall();
    const requestCount = listSentInputs(client, postRoutes.listWall).length;
    await receiveMessage(buildPostChange(buildPost({ text: 'Treino livre' })));
    expect(screen.getByText('Treino livre')).toBeVisible();
    expect(listSentInputs(client, postRoutes.listWall)).toHaveLength(requestCount);
  });

  it('catches up when the socket is ready', async () => {
    const entries = [];
    const { receiveMessage } = await renderEmptyWall({ entries });
    entries.push(buildPost({ text: 'Treino livre' }));
    await receiveMessage({ type: 'ready' });
    expect(await screen.findByText('Treino livre')).toBeVisible();
  });

  it('refetches on a pull', async () => {
    const entries = [];
    await renderEmptyWall({ entries });
    entries.push(buildPost({ text: 'Treino livre' }));
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText('Treino livre')).toBeVisible();
  });

  it('reconnects after the socket closes', async () => {
    const { getSocket } = await renderEmptyWall();
    const closedSocket = getSocket();
    closedSocket.onclose({ code: CLOSE_CODES.reconnect });
    await waitFor(() => expect(getSocket()).not.toBe(closedSocket), { timeout: 3000 });
  });

  it('loads the next page', async () => {
    const [older, newer] = [buildPost({ text: 'Mais antigo' }), buildPost()];
    const listWall = ({ after }) => (after ? buildPage([older]) : buildPage([newer], 'cursor'));
    await renderWall({ replies: { 'GET /wall': listWall } });
    fireEvent(await screen.findByText(newer.text), 'endReached');
    expect(await screen.findByText('Mais antigo')).toBeVisible();
  });

  it('shows a technique saved offline as pending', async () => {
    const { goOffline } = await renderWall({ entries: [buildTechniquePost()] });
    await screen.findByText('Kimura da guarda');
    await goOffline();
    await pressControl('Salvar na minha biblioteca');
    expect(screen.getByText('Aguardando envio')).toBeVisible();
  });

  it('counts buddy requests', async () => {
    const request = {
      id: 'request',
      status: 'pending',
      addresseeId: USER_ID,
      person: buildPerson(),
    };
    await renderWall({ replies: { 'GET /buddies': () => buildPage([request]) } });
    expect(await screen.findByRole('button', { name: 'Meus parceiros, 1 pedido' })).toBeVisible();
  });
});

describe('a post', () => {
  const post = buildPost();
  const renderPost = (role?) =>
    renderWall({ path: `/publicacao/${post.id}`, entries: [post], role });

  it('keeps a comment that is too long, with the reason', async () => {
    await renderPost();
    await fillField('Comentário', 'a'.repeat(501));
    await pressControl('Enviar comentário');
    expect(await screen.findByText('Use no máximo 500 caracteres.')).toBeVisible();
    expect(screen.getByLabelText('Comentário')).toHaveDisplayValue('a'.repeat(501));
  });

  it('says when it is deleted while open', async () => {
    const { receiveMessage } = await renderPost();
    await screen.findByText(post.text);
    await receiveMessage(buildPostChange(post, 'deleted'));
    expect(screen.getByText('Essa publicação saiu do mural')).toBeVisible();
  });

  it.each([
    ['student', 0],
    ['instructor', 1],
  ])("offers a %s %i ways to delete someone else's post", async (role, expectedCount) => {
    await renderPost(role);
    await pressControl('Opções da publicação');
    expect(screen.queryAllByText('Excluir publicação')).toHaveLength(expectedCount);
  });
});

describe('announcements and praise', () => {
  it('removes an announcement from Home once it is read, offline too', async () => {
    const post = buildPost();
    const replies = { 'GET /announcements/unread': () => buildPage([post]) };
    const { goOffline } = await renderWall({ path: '/', replies });
    await screen.findByText(post.text);
    await goOffline();
    await pressControl('Marcar aviso como lido');
    expect(screen.queryByText(post.text)).toBeNull();
  });

  it('passes a new announcement to the share sheet', async () => {
    const { services } = await renderWall({ path: '/painel/aviso', role: 'instructor' });
    await fillField('Mensagem', 'Sem aula hoje.');
    await pressControl('Publicar');
    await pressControl('Compartilhar');
    expect(services.shareText).toHaveBeenCalledWith('Aviso · Academia Exemplo\n\nSem aula hoje.');
  });

  it('asks for the student before publishing praise', async () => {
    await renderWall({ path: '/painel/elogio', role: 'instructor' });
    await pressControl('Publicar');
    expect(await screen.findByText('Escolha o aluno.')).toBeVisible();
  });
});
