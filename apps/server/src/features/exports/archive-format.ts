export const ARCHIVE_FORMAT = 'diario-de-treino';
export const ARCHIVE_FORMAT_VERSION = 1;

export const ARCHIVE_PATHS = {
  manifest: 'diario.json',
  spreadsheet: 'treinos.xlsx',
  libraryPage: 'biblioteca.html',
  missingFiles: 'arquivos-ausentes.txt',
  mediaDirectory: 'midia',
  posterDirectory: 'midia/capas',
} as const;
