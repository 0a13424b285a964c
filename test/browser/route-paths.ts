import { addSampleAcademy } from '../../dev/sample-academy/add-sample-academy';

const SAMPLE_DAY_COUNT = 21;

/** Makes `user` the owner of a full academy, and returns the values that routes take. */
export async function addRouteData(server, user) {
  const { academyId } = await addSampleAcademy(server.services, user.id, SAMPLE_DAY_COUNT);
  const findRow = (table, values = {}) =>
    server.db
      .selectFrom(table)
      .selectAll()
      .where((where) => where.and(values))
      .executeTakeFirstOrThrow();
  const { sessionId, localDate } = await findRow('lessons');
  return {
    academyId,
    classQuery: new URLSearchParams({ sessionId, localDate }),
    checkInDate: (await findRow('posts', { kind: 'checkin' })).localDate,
    inviteCode: (await findRow('academies')).inviteCode,
    membershipId: (await findRow('memberships', { role: 'student', status: 'active' })).id,
    postId: (await findRow('comments')).postId,
    techniqueId: (await findRow('notes')).techniqueId,
  };
}

/** A path that opens each route, by the route's file in apps/mobile/src/app. */
export function buildPathsByRouteFile(data) {
  return {
    '(tabs)/biblioteca.tsx': '/biblioteca',
    '(tabs)/index.tsx': '/',
    '(tabs)/mural.tsx': '/mural',
    '(tabs)/painel.tsx': '/painel',
    '(tabs)/perfil.tsx': '/perfil',
    '+not-found.tsx': '/nada',
    'academias/[id]/horarios.tsx': `/academias/${data.academyId}/horarios`,
    'academias/buscar.tsx': '/academias/buscar',
    'academias/index.tsx': '/academias',
    'academias/nova.tsx': '/academias/nova',
    'ajustes.tsx': '/ajustes',
    'bloqueados.tsx': '/bloqueados',
    'check-in.tsx': '/check-in',
    'convite/[code].tsx': `/convite/${data.inviteCode}`,
    'editar-perfil.tsx': '/editar-perfil',
    'evolucao.tsx': '/evolucao',
    'excluir-conta.tsx': '/excluir-conta',
    'exportar.tsx': '/exportar',
    'faixas.tsx': '/faixas',
    'graduacao.tsx': '/graduacao',
    'historico.tsx': '/historico',
    'importar.tsx': '/importar',
    'nao-enviados.tsx': '/nao-enviados',
    'painel/ajustes.tsx': '/painel/ajustes',
    'painel/aviso.tsx': '/painel/aviso',
    'painel/chamada.tsx': `/painel/chamada?${data.classQuery}`,
    'painel/convite.tsx': '/painel/convite',
    'painel/dados.tsx': '/painel/dados',
    'painel/denuncias.tsx': '/painel/denuncias',
    'painel/elogio.tsx': '/painel/elogio',
    'painel/esperado.tsx': '/painel/esperado',
    'painel/graduacao.tsx': '/painel/graduacao',
    'painel/membros/[id].tsx': `/painel/membros/${data.membershipId}`,
    'painel/membros/index.tsx': '/painel/membros',
    'painel/presenca.tsx': '/painel/presenca',
    'painel/progresso.tsx': '/painel/progresso',
    'painel/sem-conta/adicionar.tsx': '/painel/sem-conta/adicionar',
    'painel/sem-conta/index.tsx': '/painel/sem-conta',
    'painel/tecnica-da-aula/index.tsx': `/painel/tecnica-da-aula?${data.classQuery}`,
    'painel/tecnica-da-aula/nova.tsx': `/painel/tecnica-da-aula/nova?${data.classQuery}`,
    'parceiros.tsx': '/parceiros',
    'publicacao/[id].tsx': `/publicacao/${data.postId}`,
    'repertorio.tsx': '/repertorio',
    'tecnica/[id]/editar.tsx': `/tecnica/${data.techniqueId}/editar`,
    'tecnica/[id]/index.tsx': `/tecnica/${data.techniqueId}`,
    'tecnica/nova.tsx': '/tecnica/nova',
    'treinos-do-dia.tsx': `/treinos-do-dia?academyId=${data.academyId}&localDate=${data.checkInDate}`,
  };
}
