import {
  SATURDAY,
  dateOfDay,
  dayAt,
  restWindowsOn,
  sundayOf,
  usualCandleMinutes,
} from '@shiftpay/engine';
import { newWorkplace, settingsSchema, type RecordSet, type Settings } from '@shiftpay/records';
import type { ReactElement } from 'react';

import { save, useBooks } from '../../books/books';
import { ChoiceInput, FormScreen, TextInput } from '../../forms/inputs';
import { shown, whole } from '../../forms/notations';
import { useDraft } from '../../forms/useDraft';
import { t } from '../../messages';
import { timeText } from '../../messages/format';
import { LocalityPicker } from '../../pay/LocalityPicker';
import { Card, Heading } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { Text } from '../../ui/Text';

const candleMinutes = whole(settingsSchema.shape.candleMinutes.unwrap());
const anyWorkplace = newWorkplace({ id: 'any', name: '', terms: [] });

function comingSabbath(records: RecordSet, settings: Settings, now: number) {
  const saturday = dateOfDay(sundayOf(dayAt(now)) + SATURDAY);
  return restWindowsOn(
    { ...records, settings, workplaces: [anyWorkplace] },
    anyWorkplace.id,
    saturday,
  ).find(({ reason }) => reason === 'weeklyRest');
}

export function SabbathScreen(): ReactElement {
  const { records, store, now } = useBooks();
  const { settings } = records;
  const { cityCode, locationMode, sabbathEnd } = settings;
  const draft = useDraft(
    {
      cityCode,
      locationMode,
      sabbathEnd,
      candleMinutes: shown(candleMinutes, settings.candleMinutes),
    },
    (values, { optional }): Settings => ({
      ...settings,
      ...values,
      candleMinutes: optional('candleMinutes', candleMinutes),
    }),
  );
  const { form, values, result } = draft;
  const sabbath = result && comingSabbath(records, result, now);
  const locate = (code: string, mode: Settings['locationMode']): void => {
    form.setValue('cityCode', code, { shouldDirty: true });
    form.setValue('locationMode', mode);
  };
  const submit = draft.submit(async (changed) => (await save(store, [changed])) && draft.leave());

  return (
    <FormScreen draft={draft} onSubmit={submit}>
      <Heading>{t('location.title')}</Heading>
      <Card>
        <LocalityPicker cityCode={values.cityCode} onChange={locate} />
        <Text variant="small">
          {t(
            values.cityCode !== null && values.locationMode === 'gps'
              ? 'location.byGps'
              : 'location.why',
          )}
        </Text>
      </Card>
      <Card>
        <ChoiceInput
          name="sabbathEnd"
          label={t('sabbath.end')}
          options={[
            ['nightfall', t('sabbath.nightfall')],
            ['rabbeinuTam', t('sabbath.rabbeinuTam')],
          ]}
        />
        <TextInput
          name="candleMinutes"
          label={t('sabbath.candleMinutes')}
          hint={t('sabbath.candleHint', { minutes: usualCandleMinutes(values.cityCode) })}
          notation={candleMinutes}
          keypad="whole"
        />
      </Card>
      {sabbath ? (
        <Notice
          text={t('sabbath.coming', {
            entry: timeText(sabbath.start),
            exit: timeText(sabbath.end),
          })}
        />
      ) : null}
    </FormScreen>
  );
}
