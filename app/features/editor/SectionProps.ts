import type { Control } from 'react-hook-form';

import type { ThingFields } from '@data/records/thing';
import type { ThingFormValues } from '@data/things/thingForm';

export interface SectionProps {
  control: Control<ThingFormValues, unknown, ThingFields>;
}
