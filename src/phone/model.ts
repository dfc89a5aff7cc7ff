import { OnDeviceModel as Native } from '../../modules/on-device-model';
import type { OnDeviceModel } from '../narration/Reteller';

export const isModelInBuild = Native !== null;

export const model: OnDeviceModel = {
  isAvailable: async (language) => Native?.isAvailable(language) ?? false,
  generate: async (prompt, { maxTokens }) => Native?.generate(prompt, maxTokens) ?? '',
};
