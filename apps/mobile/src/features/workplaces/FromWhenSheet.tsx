import type { IsoDate } from '@shiftpay/records';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { TextInput } from '../../forms/inputs';
import { date } from '../../forms/notations';
import { t } from '../../messages';
import { dateText } from '../../messages/format';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface Props {
  monthStart: IsoDate;
  today: IsoDate;
  /** Null is always. */
  onChoose: (from: IsoDate | null) => Promise<unknown>;
  onClose: () => void;
}

export function FromWhenSheet({ monthStart, today, onChoose, onClose }: Props): ReactElement {
  const form = useForm({ defaultValues: { from: date.show(today) } });
  const fromDate = () => {
    const typed = date.read(form.getValues('from'));
    return 'value' in typed
      ? onChoose(typed.value)
      : form.setError('from', { message: typed.error });
  };
  return (
    <Sheet title={t('fromWhen.title')} onClose={onClose}>
      <Text>{t('fromWhen.body')}</Text>
      <Button
        label={t('fromWhen.month', { date: dateText(monthStart) })}
        onPress={() => onChoose(monthStart)}
      />
      <FormProvider {...form}>
        <TextInput name="from" label={t('fromWhen.date')} notation={date} />
      </FormProvider>
      <Button tone="quiet" label={t('fromWhen.fromDate')} onPress={fromDate} />
      <Button tone="plain" label={t('fromWhen.always')} onPress={() => onChoose(null)} />
    </Sheet>
  );
}
