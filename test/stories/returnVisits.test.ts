import { startGuidingIn, startWithNoSignalIn } from '../support/drive';
import { colmar, hunawihr } from '../support/places';

/** The sample article has facts for two visits. */
async function afterTwoVisits() {
  const drive = await startGuidingIn(colmar);
  await drive.startAgainTomorrow();
  return drive;
}

test('a return visit repeats no sentence', async () => {
  const drive = await afterTwoVisits();

  const [first, second] = drive.stories.map(({ article }) => article.facts);
  expect(second.filter((fact) => first.includes(fact))).toEqual([]);
});

test('Check This Town again goes on to new facts', async () => {
  const drive = await startGuidingIn(colmar);

  await drive.checkThisTown();

  const [first, second] = drive.stories;
  expect(second.article.facts.filter((fact) => first.text.includes(fact))).toEqual([]);
});

describe('when no fact is left', () => {
  test('Check This Town tells the best ones again', async () => {
    const drive = await afterTwoVisits();

    await drive.checkThisTown();

    expect(drive.stories[2].article.facts).toEqual(drive.stories[0].article.facts);
  });

  test('an automatic return gets one short line, which is not stored', async () => {
    const drive = await afterTwoVisits();

    await drive.startAgainTomorrow();

    expect(drive.spoken.at(-1).sentence).toMatch(/you're back in Colmar\.$/);
    expect(drive.stories).toHaveLength(2);
  });

  test('the short line starts the gap', async () => {
    const drive = await afterTwoVisits();
    await drive.app.settings.update({ minGapMin: 10 });

    await drive.startAgainTomorrow();
    await drive.towards(hunawihr, { minutes: 9 });

    expect(drive.townsTold()).toEqual(['Colmar', 'Colmar']);
  });

  test('Replay passes over the short line', async () => {
    const drive = await afterTwoVisits();
    await drive.startAgainTomorrow();
    drive.spoken = [];

    await drive.tap('replay');
    await drive.wait({ minutes: 1 });

    expect(drive.heard).toBe(drive.latest.text);
  });
});

test('a place first told by the template gets its article on a return with signal', async () => {
  const drive = await startWithNoSignalIn(hunawihr);

  drive.regainSignal();
  await drive.startAgainTomorrow();

  expect(drive.stories.map(({ source }) => source)).toEqual(['template', 'wikipedia']);
});
