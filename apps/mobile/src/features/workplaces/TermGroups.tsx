import { useState, type ReactElement, type ReactNode } from 'react';

import { ChoiceInput, TextInput, ToggleInput } from '../../forms/inputs';
import { t } from '../../messages';
import { joined } from '../../messages/format';
import { Group } from '../../ui/Group';
import { List } from '../../ui/layout';
import {
  fieldGroups,
  fieldsOf,
  type Field,
  type FieldName,
  type GroupName,
} from './workplaceFields';
import { differences, isShown, type Texts } from './workplaceForm';

export function TermInput({ name, field }: { name: FieldName; field: Field }): ReactElement {
  const props = { name, label: t(`terms.${name}`), hint: field.hint && t(field.hint) };
  if (field.kind === 'toggle') return <ToggleInput {...props} />;
  if (field.kind === 'typed') return <TextInput {...props} notation={field.notation} />;
  return (
    <ChoiceInput
      {...props}
      options={field.values.map((value) => [String(value), field.labelOf(value as never)])}
    />
  );
}

interface Props {
  texts: Texts;
  /** The form of a workplace with every default. */
  usual: Texts;
  showsError: (...names: string[]) => boolean;
  extras: Partial<Record<GroupName, ReactNode>>;
}

export function TermGroups({ texts, usual, showsError, extras }: Props): ReactElement {
  const [groups] = useState(() =>
    (Object.keys(fieldGroups) as GroupName[]).map((group) => ({
      group,
      fields: fieldsOf(fieldGroups[group]),
    })),
  );
  return (
    <List title={t('workplace.terms')}>
      {groups.map(({ group, fields }) => (
        <Group
          key={group}
          title={t(`groups.${group}`)}
          summary={joined(...differences(fields, texts, usual)) || t(`groups.${group}.usual`)}
          hasError={showsError(...fields.map(([name]) => name))}
        >
          {fields
            .filter(([, field]) => isShown(field, texts))
            .map(([name, field]) => (
              <TermInput key={name} name={name} field={field} />
            ))}
          {extras[group]}
        </Group>
      ))}
    </List>
  );
}
