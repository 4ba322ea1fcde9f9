import type { AppConfig } from '@daybyday/backend/config/app-config';
import { AnthropicGuideModel } from '@daybyday/backend/guide/anthropic/anthropic-guide-model';
import type { GuideModel } from '@daybyday/backend/guide/guide-model';
import { RuleBasedGuideModel } from './rule-based-guide-model.ts';

export function createDevGuideModel(config: AppConfig): GuideModel {
  return config.ANTHROPIC_API_KEY ? new AnthropicGuideModel(config) : new RuleBasedGuideModel();
}
