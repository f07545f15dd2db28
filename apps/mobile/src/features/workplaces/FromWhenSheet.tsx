import type { IsoDate } from '@shiftpay/records';
import { useState, type ReactElement } from 'react';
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
  changesAfter: (from: IsoDate) => IsoDate[];
  /** Null is always. */
  onChoose: (...dates: (IsoDate | null)[]) => Promise<unknown>;
  onClose: () => void;
}

export function FromWhenSheet({
  monthStart,
  today,
  changesAfter,
  onChoose,
  onClose,
}: Props): ReactElement {
  const form = useForm({ defaultValues: { from: date.show(today) } });
  const [overtaken, setOvertaken] = useState<IsoDate | null>(null);
  const choose = (from: IsoDate) =>
    changesAfter(from).length > 0 ? setOvertaken(from) : onChoose(from);
  const fromDate = () => {
    const typed = date.read(form.getValues('from'));
    return 'value' in typed ? choose(typed.value) : form.setError('from', { message: typed.error });
  };
  if (overtaken) {
    const later = changesAfter(overtaken);
    return (
      <Sheet
        title={t('fromWhen.later', { date: later.map(dateText).join(', ') })}
        onClose={onClose}
      >
        <Button label={t('fromWhen.replace')} onPress={() => onChoose(overtaken, ...later)} />
        <Button tone="quiet" label={t('fromWhen.keep')} onPress={() => onChoose(overtaken)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('fromWhen.title')} onClose={onClose}>
      <Text>{t('fromWhen.body')}</Text>
      <Button
        label={t('fromWhen.month', { date: dateText(monthStart) })}
        onPress={() => choose(monthStart)}
      />
      <FormProvider {...form}>
        <TextInput
          name="from"
          label={t('fromWhen.date')}
          notation={date}
          onSubmitEditing={fromDate}
        />
      </FormProvider>
      <Button tone="quiet" label={t('fromWhen.fromDate')} onPress={fromDate} />
      <Button tone="plain" label={t('fromWhen.always')} onPress={() => onChoose(null)} />
    </Sheet>
  );
}
