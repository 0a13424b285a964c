/** Thursday 12/03/2026, 19:00 in São Paulo. */
export const NOW = '2026-03-12T22:00:00.000Z';
export const TODAY = '2026-03-12';

export function buildCheckInInput(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    discipline: 'Jiu-Jitsu',
    durationMin: 60,
    occurredAt: NOW,
    localDate: TODAY,
    ...overrides,
  };
}

/** A check-in saved on `localDate` at 09:00 in São Paulo, so that any past date is accepted. */
export function buildPastCheckInInput(localDate, overrides = {}) {
  const occurredAt = `${localDate}T12:00:00.000Z`;
  return buildCheckInInput({ localDate, occurredAt, recordedAt: occurredAt, ...overrides });
}

export function buildDisciplineInput(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    discipline: 'Jiu-Jitsu',
    currentBelt: 'Branca',
    currentDegree: 0,
    ...overrides,
  };
}

export function buildGradingInput(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    discipline: 'Jiu-Jitsu',
    belt: 'Azul',
    degree: 0,
    date: TODAY,
    ...overrides,
  };
}

export function buildTechniqueInput(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    name: 'Kimura da guarda',
    discipline: 'Jiu-Jitsu',
    type: 'submission',
    ...overrides,
  };
}

export function buildNoteInput(techniqueId, overrides = {}) {
  return {
    id: crypto.randomUUID(),
    techniqueId,
    kind: 'sparring',
    text: 'Funcionou quando ele apoiou a mão.',
    ...overrides,
  };
}
