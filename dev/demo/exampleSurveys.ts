import ducted from '../fixtures/cases/ducted.survey.json';
import multiSplit from '../fixtures/cases/multi-split.survey.json';
import noMatch from '../fixtures/cases/no-match.survey.json';
import singleSplit from '../fixtures/cases/single-split.survey.json';
import vrf from '../fixtures/cases/vrf.survey.json';
import type { CaseName } from '../fixtures/quoteCases';
import { readSurveyCase, type SurveyCase } from '../fixtures/readSurveyCase';

const surveyFiles: Record<CaseName, unknown> = {
  'single-split': singleSplit,
  'multi-split': multiSplit,
  'no-match': noMatch,
  ducted,
  vrf,
};

export function getExampleSurvey(name: CaseName): SurveyCase {
  return readSurveyCase(surveyFiles[name]);
}
