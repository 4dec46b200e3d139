import { getMe, updateProfile } from '@river-ferry/contract/accounts';
import { editedFields, listDocuments, saveDocument } from '@river-ferry/contract/documents';
import { expect, test } from 'vitest';
import { act, addPerson, createWorld } from '../testing/index.ts';
import { PASSPORT } from './scene.ts';

test('two devices that edit different fields of a document undo nothing of each other', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  const opened = { id: world.random.uuid(), ...PASSPORT };
  await act(world, person, saveDocument, opened);
  for (const change of [{ number: '4510 111222' }, { fullName: 'Married Name' }]) {
    const typed = { ...opened, ...change };
    await act(world, person, saveDocument, { ...typed, edited: editedFields(opened, typed) });
  }
  expect((await person.api(listDocuments)).items).toMatchObject([
    { ...opened, number: '4510 111222', fullName: 'Married Name' },
  ]);
});

test('two devices that switch off different notifications undo nothing of each other', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  for (const kind of ['boarding', 'offer'])
    await act(world, person, updateProfile, { notifications: { [kind]: false } });
  expect((await person.api(getMe)).notifications).toEqual({ boarding: false, status: true, offer: false });
});
