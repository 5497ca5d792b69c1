import { type Journey, listUsableJourneys } from './journeys';

function buildJourney(name: string, createdAt: string, fields: Partial<Journey> = {}) {
  return { name, createdAt, status: 'active', keptAt: null, ...fields } as Journey;
}

test('the oldest active journey stays usable when none was chosen', () => {
  const oldest = buildJourney('French', '2027-02-01');
  const archived = buildJourney('Thai', '2027-01-01', { status: 'archived' });
  expect(listUsableJourneys([archived, buildJourney('Greek', '2027-03-01'), oldest], 1)).toEqual([
    oldest,
  ]);
});

test('the journey chosen last stays usable', () => {
  const earlier = buildJourney('French', '2027-01-01', { keptAt: '2027-04-01' });
  const later = buildJourney('Greek', '2027-02-01', { keptAt: '2027-05-01' });
  expect(listUsableJourneys([earlier, later], 1)).toEqual([later]);
});
