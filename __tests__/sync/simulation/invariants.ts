import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { countBy, isEqual, keyBy } from 'es-toolkit';
import type { SimulationOutcome } from './runSimulation';

// Each `find` function returns the violations of one invariant.

type PhoneOutcome = SimulationOutcome['phones'][number];

const indexById = items => keyBy(items, item => item.id);

/** Returns the unique id that `SimulatedPhone.editNote` writes, or undefined for any other edit. */
function getEditId(edit: ItemEdit) {
  return edit.kind === 'update' ? edit.payload.content?.text : undefined;
}

function getItemEdits(phone: PhoneOutcome, itemId: string) {
  return phone.edits.filter(edit => edit.itemId === itemId);
}

function getDeletingPhones({ phones }: SimulationOutcome, itemId: string) {
  return phones.filter(phone => getItemEdits(phone, itemId).some(edit => edit.kind === 'delete'));
}

function isItemRolledBack({ rolledBackOps, phones }: SimulationOutcome, itemId: string) {
  return (
    rolledBackOps.some(op => op.itemId === itemId && op.kind !== 'update') ||
    phones.some(phone => phone.recoveredItems.some(item => item.id === itemId))
  );
}

/** Returns the edits of `phone` to items that no other phone deleted and whose existence no restore changed. */
function getUncontestedEdits(outcome: SimulationOutcome, phone: PhoneOutcome) {
  return phone.edits.filter(
    ({ itemId }) =>
      getDeletingPhones(outcome, itemId).every(deletingPhone => deletingPhone === phone) &&
      !isItemRolledBack(outcome, itemId),
  );
}

/** Returns whether the server applied `edit`, even if a restore then rolled it back. */
function wasApplied({ appliedOps, rolledBackOps }: SimulationOutcome, edit: ItemEdit) {
  return [...appliedOps, ...rolledBackOps].some(
    op =>
      op.itemId === edit.itemId &&
      op.kind === edit.kind &&
      (op.kind !== 'update' || isEqual(op.payload, edit.payload)),
  );
}

/** An undo is excluded, because it yields to another user's change of the same field. */
function getRequiredEdits(outcome: SimulationOutcome) {
  return outcome.phones
    .flatMap(phone => getUncontestedEdits(outcome, phone))
    .filter(edit => !(edit.isUndo && edit.kind === 'update'));
}

export function countUncontestedEdits(outcome: SimulationOutcome) {
  return getRequiredEdits(outcome).length;
}

export function findDivergedPhones({ phones, serverItems }: SimulationOutcome) {
  const matchesServer = items => isEqual(indexById(items), indexById(serverItems));
  return phones
    .filter(
      phone =>
        phone.syncStatus !== 'synced' || ![phone.items, phone.storedItems].every(matchesServer),
    )
    .map(({ userId, syncStatus }) => ({ userId, syncStatus }));
}

export function findRepeatedOps({ appliedOps }: SimulationOutcome) {
  const countsByKey = countBy(appliedOps, op => getEditId(op) ?? op.id);
  return Object.keys(countsByKey).filter(key => countsByKey[key] > 1);
}

export function findLostEdits(outcome: SimulationOutcome) {
  return getRequiredEdits(outcome).filter(edit => !wasApplied(outcome, edit));
}

/** Returns the never-deleted items that lack a key of some edit, or hold a phone's edits out of order. */
export function findOverwrittenItems(outcome: SimulationOutcome) {
  const rolledBackEditIds = new Set(outcome.rolledBackOps.map(getEditId));
  const hasAllEdits = ({ id, content }, phone: PhoneOutcome) => {
    const editIds = getItemEdits(phone, id).map(getEditId).filter(Boolean);
    return (
      editIds.every(editId => content[editId] || rolledBackEditIds.has(editId)) &&
      (content[phone.userId] === editIds.at(-1) || rolledBackEditIds.has(editIds.at(-1)))
    );
  };
  return outcome.serverItems
    .filter(
      ({ id }) => getDeletingPhones(outcome, id).length === 0 && !isItemRolledBack(outcome, id),
    )
    .filter(item => !outcome.phones.every(phone => hasAllEdits(item, phone)));
}

/** Returns the items whose only deleting phone did not decide, by its last delete or undo, whether they are live. */
export function findOverruledDeletes(outcome: SimulationOutcome) {
  const serverItemsById = indexById(outcome.serverItems);
  return outcome.phones.flatMap(phone =>
    getUncontestedEdits(outcome, phone).filter(({ kind, itemId }) => {
      const lastEdit = getItemEdits(phone, itemId).findLast(edit => edit.kind !== 'update');
      return kind === 'delete' && (lastEdit.kind === 'create') !== itemId in serverItemsById;
    }),
  );
}

/** Returns each phone's last texts that neither reached the server nor were offered back to their author. */
export function findUnnoticedLostTexts(outcome: SimulationOutcome) {
  return outcome.phones.flatMap(phone => {
    const offeredTexts = [
      ...phone.lostTexts.map(lostText => lostText.text),
      ...phone.recoveredItems.map(item => item.content.text),
    ];
    const isFinalText = edit =>
      getEditId(edit) &&
      edit ===
        getItemEdits(phone, edit.itemId).findLast(
          other => other.kind === 'delete' || getEditId(other),
        );
    return phone.edits
      .filter(isFinalText)
      .filter(edit => !wasApplied(outcome, edit) && !offeredTexts.includes(getEditId(edit)));
  });
}

/** Returns the never-deleted items that are neither on the server nor among their author's recovered items. */
export function findVanishedItems(outcome: SimulationOutcome) {
  return outcome.phones.flatMap(phone => {
    const retainedItemsById = indexById([...outcome.serverItems, ...phone.recoveredItems]);
    return phone.edits.filter(
      ({ kind, itemId }) =>
        kind === 'create' &&
        getDeletingPhones(outcome, itemId).length === 0 &&
        !(itemId in retainedItemsById),
    );
  });
}
