import { InvalidArgumentError, Option, program } from '@commander-js/extra-typings';
import { Install, type DriveLog } from '../dev/replay/Install';
import { liveWikipedia } from '../dev/replay/liveWikipedia';
import { readRecording, recordingOf } from '../dev/replay/recording';
import { ALSACE_ROUTE } from '../dev/samples/routes';
import { LANGUAGES } from '../src/languages/language';
import { DEFAULT_PRESET_ID, PRESET_IDS } from '../src/personas/presets';
import { GAP_MINUTES } from '../src/settings/Settings';
import { runCommand } from './runCommand';

function parseGap(text: string): number {
  const { min, max } = GAP_MINUTES;
  if (Number(text) >= min && Number(text) <= max) return Number(text);
  throw new InvalidArgumentError(`Give minutes from ${min} to ${max}.`);
}

function addOutage(text: string, outages: { from: number; to: number }[] = []) {
  const [, from, to] = /^(\d+)-(\d+)$/.exec(text) ?? [];
  if (Number(from) < Number(to)) return [...outages, { from: Number(from), to: Number(to) }];
  throw new InvalidArgumentError('Give seconds into the drive, the earlier first: 600-1200.');
}

function printTranscript(name: string, { heard, stories }: DriveLog): void {
  console.log(`${name}: ${stories.length} ${stories.length === 1 ? 'story' : 'stories'}\n`);
  for (const { second, text } of heard) {
    const minutesAndSeconds = new Date(second * 1000).toISOString().slice(14, 19);
    const story = stories.find((candidate) => candidate.second === second);
    const label = story ? `  ${story.relation} ${story.place} (${story.source})` : '';
    console.log(`${Math.floor(second / 3600)}:${minutesAndSeconds}${label}\n  ${text}\n`);
  }
}

const command = program
  .name('npm run drive --')
  .description('Replays drives through the real app, and prints what a driver would hear.')
  .argument('[drives...]', 'GPX files, or folders with track.gpx and towns.geojson')
  .option('--model', 'use the stand-in on-device model')
  .addOption(new Option('--language <code>').choices(LANGUAGES).default('en' as const))
  .addOption(new Option('--persona <id>').choices(PRESET_IDS).default(DEFAULT_PRESET_ID))
  .option('--gap <minutes>', 'the least time between stories', parseGap, GAP_MINUTES.initial)
  .option('--offline', 'no signal at all')
  .option('--outage <from-to>', 'no signal between these seconds of each drive', addOutage)
  .option('--live', 'ask the real Wikipedia')
  .option('--json', 'print each stored story as a line of JSON')
  .parse();

runCommand(async () => {
  const { model, language, persona, gap, offline, outage = [], live, json } = command.opts();
  const [first = recordingOf('Sample route', ALSACE_ROUTE), ...others] =
    command.args.map(readRecording);
  const hasSignalAt = (second: number) =>
    !offline && !outage.some(({ from, to }) => second >= from && second < to);

  const install = await Install.open({
    startedAt: first.startedAt,
    settings: { language, activePersonaId: persona, minGapMin: gap },
    hasModel: model,
  });
  if (live) install.world.wikipedia = liveWikipedia(install.clock);

  for (const recording of [first, ...others]) {
    const log = await install.drive(recording, hasSignalAt);
    if (json) log.stories.forEach((story) => console.log(JSON.stringify(story)));
    else printTranscript(recording.name, log);
  }
  await install.app.close();
});
