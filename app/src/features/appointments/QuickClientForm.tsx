import { zodResolver } from '@hookform/resolvers/zod';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { createClientFormSchema } from '@regulars/core/clients/client-form.ts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { Button } from '../../ui/Button.tsx';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { Row } from '../../ui/layout.tsx';

const QUICK_FIELDS = { firstName: true, lastName: true, phone: true, email: true } as const;

function parseSearchText(searchText: string): Record<keyof typeof QUICK_FIELDS, string> {
  if (/\d/.test(searchText)) return { firstName: '', lastName: '', phone: searchText, email: '' };
  const [firstName = '', ...lastNames] = searchText
    .trim()
    .split(/\s+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  return { firstName, lastName: lastNames.join(' '), phone: '', email: '' };
}

interface QuickClientFormProps {
  /** Prefills the name or the phone. */
  searchText: string;
  onAdded: (clientId: string) => void;
}

export function QuickClientForm({ searchText, onAdded }: QuickClientFormProps): ReactElement {
  const book = useBook();
  const { profile, today } = useProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createClientFormSchema(profile.region, today).pick(QUICK_FIELDS)),
    defaultValues: parseSearchText(searchText),
  });
  const save = useAction(() =>
    handleSubmit(async (values) => onAdded(await book.write((tx) => addClient(tx, values))))(),
  );

  return (
    <>
      <Row gap="md" align="flex-start">
        <FormTextField fill control={control} name="firstName" label="First name" kind="name" hasNextField autoFocus />
        <FormTextField fill control={control} name="lastName" label="Last name" kind="name" hasNextField />
      </Row>
      <FormTextField control={control} name="phone" label="Phone" kind="phone" hasNextField />
      <FormTextField control={control} name="email" label="Email" kind="email" />
      <Button label="Add client" onPress={save.run} />
    </>
  );
}
