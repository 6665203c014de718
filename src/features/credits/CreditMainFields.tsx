import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { NEXT_INPUT_PROPS, TITLE_INPUT_PROPS } from '@/components/recordInputProps';
import { DateField } from '@/components/ui/DateField';
import { FormSegmentedField } from '@/components/ui/form/FormSegmentedField';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/data/useToday';
import { COURSE_KINDS } from '@/domain/courses';
import { MAX_ENTRY_POINTS } from '@/domain/credits';
import { parseTypedDate } from '@/lib/format/parseTypedDate';

import type { CreditFormControls } from './creditFormValues';

// At a large text size the two fields no longer fit side by side, and wrap.
const POINTS_MIN_WIDTH = 100;
const DATE_MIN_WIDTH = 172;

interface CreditMainFieldsProps {
  form: CreditFormControls;
  /** True for a stored split group, whose total may exceed one entry's limit. */
  isSplit: boolean;
}

/** Too many points and a future date show their error as they are typed; other errors on saving. */
export function CreditMainFields({ form, isSplit }: CreditMainFieldsProps): ReactElement {
  const { t } = useTranslation(['credits', 'common']);
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const { control } = form;

  function isFutureDate(text: string): boolean {
    return (parseTypedDate(text) ?? today) > today;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
        {...TITLE_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('points')}
      />
      <FormSegmentedField
        control={control}
        name="kind"
        label={t('fields.kind')}
        options={COURSE_KINDS.map((kind) => ({ value: kind, label: t(`common:kind.${kind}`) }))}
      />
      <Row gap="md" align="flex-start" wrap>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: POINTS_MIN_WIDTH * fontScale }}>
          <Controller
            control={control}
            name="points"
            render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
              <TextField
                ref={ref}
                label={t('fields.points')}
                hint={isSplit ? undefined : t('fields.pointsHint')}
                value={value}
                onChangeText={onChange}
                error={
                  !isSplit && Number(value) > MAX_ENTRY_POINTS
                    ? t('errors.pointsRange')
                    : error?.message
                }
                inputMode="numeric"
                {...NEXT_INPUT_PROPS}
                onSubmitEditing={() => form.setFocus('completedOn')}
              />
            )}
          />
        </View>
        <View style={{ flexGrow: 4, flexShrink: 1, flexBasis: DATE_MIN_WIDTH * fontScale }}>
          <Controller
            control={control}
            name="completedOn"
            render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
              <DateField
                ref={ref}
                label={t('fields.completedOn')}
                value={value}
                onChange={onChange}
                maxDate={today}
                error={isFutureDate(value) ? t('common:date.future') : error?.message}
              />
            )}
          />
        </View>
      </Row>
    </>
  );
}
