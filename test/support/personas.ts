export const CAPTAIN = {
  name: 'Captain',
  stylePrompt: 'An old sea captain, fond of storms.',
  takesAfter: 'storyteller',
};
