import { deleteDeadline, putDeadline, putDeadlineDone } from '../api/deadlines';
import { putAnswer } from '../api/questionnaire';
import { addToShortlist, putGrades, removeFromShortlist, reorderShortlist } from '../api/shortlist';

const NEW_DEADLINE = { system: false, isExamStart: false, done: false };

/**
 * The writes that work offline. `send` is idempotent, and `apply` predicts its effect on the
 * query named `resource`. Type names and payloads are stored on devices: never rename them.
 */
export const WRITE_TYPES = {
  saveAnswer: {
    resource: 'questionnaire',
    send: putAnswer,
    apply: ({ items, answers }, { itemId, value }) => ({
      items,
      answers: { ...answers, [itemId]: value },
    }),
  },
  saveDeadline: {
    resource: 'deadlines',
    send: putDeadline,
    apply: ({ items }, deadline) => {
      const existing = items.find(({ id }) => id === deadline.id);
      const saved = { ...NEW_DEADLINE, ...existing, ...deadline, nextReminderAt: null };
      return { items: [...items.filter((item) => item !== existing), saved] };
    },
  },
  deleteDeadline: {
    resource: 'deadlines',
    send: deleteDeadline,
    apply: ({ items }, { id }) => ({ items: items.filter((item) => item.id !== id) }),
  },
  setDeadlineDone: {
    resource: 'deadlines',
    send: putDeadlineDone,
    apply: ({ items }, { id, done }) => ({
      items: items.map((item) => (item.id === id ? { ...item, done } : item)),
    }),
  },
  saveGrades: {
    resource: 'grades',
    replacesEarlierWrites: true,
    send: putGrades,
    apply: (_, gradeSheet) => gradeSheet,
  },
  addToShortlist: {
    resource: 'shortlist',
    send: addToShortlist,
    apply: ({ programmeIds }, { id }) => ({ programmeIds: [...new Set([...programmeIds, id])] }),
  },
  removeFromShortlist: {
    resource: 'shortlist',
    send: removeFromShortlist,
    apply: ({ programmeIds }, { id }) => ({
      programmeIds: programmeIds.filter((programmeId) => programmeId !== id),
    }),
  },
  reorderShortlist: {
    resource: 'shortlist',
    replacesEarlierWrites: true,
    send: reorderShortlist,
    apply: ({ programmeIds }, order) => {
      const orderedIds = order.programmeIds.filter((id) => programmeIds.includes(id));
      return { programmeIds: [...new Set([...orderedIds, ...programmeIds])] };
    },
  },
};

/** The queries that the server may change when it applies a write to each resource. */
export const AFFECTED_QUERIES = {
  deadlines: ['deadlines', 'reminders', 'account'],
  grades: [],
  questionnaire: [],
  shortlist: ['shortlist'],
};
