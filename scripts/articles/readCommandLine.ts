import { Command, Option } from '@commander-js/extra-typings';
import { DEFAULT_PRESET_ID, PRESET_IDS, type PresetId } from '../../src/personas/presets';
import { readArticles, type Article } from './readArticles';

/** Reads `<articles.jsonl> [--persona id]` from the command line, or exits with one clear line. */
export function readCommandLine(
  name: string,
  description: string,
): { articles: Article[]; persona: PresetId } {
  const command = new Command(name)
    .description(description)
    .argument('<articles.jsonl>', 'one JSON object a line: lang, title, lead and, optionally, text')
    .addOption(
      new Option('--persona <id>', 'whose taste chooses the facts')
        .choices(PRESET_IDS)
        .default(DEFAULT_PRESET_ID),
    )
    .parse();
  const [path] = command.processedArgs;
  try {
    return { articles: readArticles(path), ...command.opts() };
  } catch (error) {
    return command.error(`error: ${(error as Error).message}`);
  }
}
