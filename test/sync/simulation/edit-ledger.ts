/**
 * The oracle of the simulation. It never reads a stamp: it records which value each edit replaced
 * on its own phone, and from that which final values are acceptable.
 */
import assert from 'node:assert/strict';

const FREE_TEXT_FIELDS = new Set(['notes', 'formula', 'body']);

function createEntry() {
  return {
    /** By field, the values that no edit has knowingly replaced. Two or more mean a conflict. */
    latestValues: new Map(),
    /** By field, the values that a restore wrote again. They are not unique, so they stay acceptable. */
    restoredValues: new Map(),
    deleteCount: 0,
    /** The number of deletions that a replace has knowingly undone. */
    undoneDeleteCount: 0,
    undoneClientDeleteCount: 0,
    isReplaced: false,
    /** Set when an archive brought back stamps from a clock that was ahead. Any outcome is then acceptable. */
    isUnordered: false,
    clientId: undefined,
  };
}

function getOrCreate(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key);
}

export class EditLedger {
  entries = new Map();
  /** By free text, its field and the texts that it was edited from, itself included. */
  textVersions = new Map();

  getEntry(id) {
    return getOrCreate(this.entries, id, createEntry);
  }

  recordText(fieldKey, previousText, text) {
    this.textVersions.set(text, {
      fieldKey,
      ancestors: [...(this.textVersions.get(previousText)?.ancestors ?? []), text],
    });
  }

  /** Whether some version of the same field was written without knowledge of `text`, and the reverse. */
  isContested(text) {
    const { fieldKey, ancestors } = this.textVersions.get(text);
    return [...this.textVersions].some(
      ([otherText, other]) =>
        other.fieldKey === fieldKey && !ancestors.includes(otherText) && !other.ancestors.includes(text),
    );
  }

  /** `before` and `after` are snapshots of one phone around a local edit or a replace. */
  recordEdits(before, after) {
    for (const [id, { deleted, clientId, values }] of after) {
      const entry = this.getEntry(id);
      const previous = before.get(id);
      entry.clientId ||= clientId;
      if (deleted) {
        if (!previous?.deleted) entry.deleteCount += 1;
        continue;
      }
      for (const [field, value] of Object.entries(values)) {
        if (value === previous?.values[field]) continue;
        const latestValues = getOrCreate(entry.latestValues, field, () => new Set());
        latestValues.delete(previous?.values[field]);
        latestValues.add(value);
        if (value && FREE_TEXT_FIELDS.has(field)) this.recordText(`${id}.${field}`, previous?.values[field], value);
      }
    }
  }

  recordReplace(before, after) {
    this.recordEdits(before, after);
    const isOnlyDeletionUndone = (id) =>
      before.get(id)?.deleted && !after.get(id).deleted && this.getEntry(id).deleteCount === 1;
    for (const [id, { deleted, clientId, values }] of after) {
      if (deleted) continue;
      const entry = this.getEntry(id);
      entry.isReplaced = true;
      if (isOnlyDeletionUndone(id)) entry.undoneDeleteCount = 1;
      if (clientId && isOnlyDeletionUndone(clientId)) entry.undoneClientDeleteCount = 1;
      for (const [field, value] of Object.entries(values)) {
        getOrCreate(entry.restoredValues, field, () => new Set()).add(value);
      }
    }
  }

  markUnordered(ids) {
    for (const id of ids) this.getEntry(id).isUnordered = true;
  }

  assertExistence(id, entry, { deleted }) {
    const client = this.entries.get(entry.clientId);
    const mayBeCascaded = client && (client.isUnordered || client.deleteCount > entry.undoneClientDeleteCount);
    if (deleted) assert.ok(entry.deleteCount > entry.undoneDeleteCount || mayBeCascaded, `Lost record ${id}`);
    else assert.ok(entry.deleteCount === 0 || entry.isReplaced, `Deleted record ${id} returned`);
  }

  assertValues(id, entry, { values }, savedTexts) {
    for (const [field, latestValues] of entry.latestValues) {
      const isFreeText = FREE_TEXT_FIELDS.has(field);
      if (isFreeText && this.entries.get(entry.clientId)?.deleteCount > 0) continue;
      const value = values[field];
      const isAcceptable = latestValues.has(value) || entry.restoredValues.get(field)?.has(value);
      assert.ok(isAcceptable, `Lost edit: ${id}.${field} is "${value}", expected one of "${[...latestValues]}"`);

      if (!isFreeText || !savedTexts) continue;
      const lostTexts = [...latestValues].filter((text) => text !== '' && text !== value && !savedTexts.has(text));
      assert.equal(lostTexts.join(), '', `Text "${lostTexts}" of ${id}.${field} lost a conflict and has no note`);
    }
  }

  /** `savedTexts` holds the bodies of the conflict notes. Omit it after a restore, which forgets base stamps. */
  assertOutcome(snapshot, savedTexts) {
    for (const [id, entry] of this.entries) {
      const record = snapshot.get(id);
      assert.ok(record, `Record ${id} never arrived`);
      if (entry.isUnordered) continue;
      this.assertExistence(id, entry, record);
      const wasErased =
        entry.deleteCount > 0 || (entry.isReplaced && this.entries.get(entry.clientId)?.deleteCount > 0);
      if (!record.deleted && !wasErased) this.assertValues(id, entry, record, savedTexts);
    }
    for (const text of savedTexts ?? []) assert.ok(this.isContested(text), `False conflict for "${text}"`);
  }
}
