import { toJSONSchema } from 'zod';

import { zRequestInput } from './api/generated/zod.gen';

const { shape } = zRequestInput;

export const MIN_DURATION_MINUTES = shape.durationMin.minValue!;
export const MAX_DURATION_MINUTES = shape.durationMin.maxValue!;
export const MAX_PERSON_COUNT = toJSONSchema(shape.participants).maxItems!;
export const MAX_TEXT_LENGTHS = {
  title: shape.title.maxLength!,
  location: shape.location.unwrap().unwrap().maxLength!,
  note: shape.note.unwrap().unwrap().maxLength!,
};
// The generated schema holds neither `multipleOf` nor a rule that spans two fields.
export const DURATION_STEP_MINUTES = 15;
export const MAX_RANGE_DAYS = 30;
