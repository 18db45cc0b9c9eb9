export function buildProgramme({ scores = [], ...overrides }) {
  return {
    id: overrides.name,
    externalId: '0001',
    type: 'department',
    nameEn: null,
    institution: 'Πανεπιστήμιο',
    institutionShort: 'ΕΚΠΑ',
    city: 'Αθήνα',
    examFields: [2],
    durationYears: 4,
    studyField: '0613',
    aliases: [],
    website: null,
    admissionNote: null,
    sourceYear: 2026,
    cutoffs: scores.map((score, index) => ({
      year: 2027 - scores.length + index,
      category: 'gel_general',
      score,
    })),
    weights: null,
    minimumGrades: null,
    masters: null,
    vocational: null,
    ...overrides,
  };
}

export const INFORMATICS = buildProgramme({
  name: 'Πληροφορικής',
  scores: [17150, 17670, 17220, 17590, 17680],
  weights: {
    year: 2026,
    byExamField: { 2: { greek_language: 20, mathematics: 30, physics: 30, chemistry: 20 } },
  },
  minimumGrades: { year: 2026, bySubject: { average: 12.39 } },
});
export const MEDICINE = buildProgramme({
  name: 'Ιατρικής',
  city: 'Πάτρα',
  examFields: [3],
  studyField: '0912',
  scores: [18400, 18500],
  weights: {
    year: 2026,
    byExamField: { 3: { greek_language: 25, biology: 25, physics: 25, chemistry: 25 } },
  },
});
export const ACADEMY = buildProgramme({ name: 'Ακαδημία', city: null, durationYears: null });
export const MASTERS = buildProgramme({
  name: 'Data Science',
  type: 'masters',
  examFields: [],
  masters: {
    department: null,
    semesterCount: 3,
    ects: 90,
    languages: ['english'],
    studyModes: ['in_person'],
    hasTuition: true,
    tuitionMin: 3400,
    tuitionMax: 5600,
  },
});

export const CATALOGUE = {
  programmes: [INFORMATICS, MEDICINE, ACADEMY, MASTERS],
  studyFields: [
    {
      code: '0613',
      name: { el: 'Λογισμικό', en: 'Software' },
      description: { el: '', en: 'Programs.' },
    },
    {
      code: '0912',
      name: { el: 'Ιατρική', en: 'Medicine' },
      description: { el: '', en: 'Patients.' },
    },
  ],
};

export const ACCOUNT = {
  id: 'user-1',
  email: 'pupil@example.com',
  displayName: 'Pupil',
  role: 'student',
  stage: 'lyceum',
  schoolYear: 3,
  examField: 2,
  examYear: 2027,
  ageConfirmed: true,
  isOnboarded: true,
  hasResults: true,
  language: 'en',
  xp: 50,
  level: 1,
  xpPerLevel: 200,
  streakDays: 4,
  lastActiveDate: '2027-01-09',
  badges: [],
  pushToken: null,
  pushReminders: true,
  emailReminders: true,
};

export const FREE_TIER = {
  items: [],
  hasPass: false,
  passExpiresAt: null,
  ownsSuggestions: false,
  quota: { allowance: 10, left: 10 },
  availableStores: ['app_store'],
};

const PASS_EXPIRY = '2028-01-09T08:00:00Z';
export const ACTIVE_PASS = {
  ...FREE_TIER,
  items: [
    { kind: 'pass', purchasedAt: '2027-01-09T08:00:00Z', expiresAt: PASS_EXPIRY, isActive: true },
  ],
  hasPass: true,
  passExpiresAt: PASS_EXPIRY,
  quota: { allowance: 300, left: 300 },
};

export const GRADE_SHEET = {
  examField: 2,
  grades: { greek_language: 15.5, mathematics: 18, physics: 17.5, chemistry: 18 },
};

export function buildMatches(programmes, overrides) {
  const reasons = [
    { dimension: 'numbers', level: 'high' },
    { dimension: 'science', level: 'medium' },
    { dimension: 'people', level: 'low' },
  ];
  return {
    items: programmes.map(({ id, examFields }, index) => ({
      programmeId: id,
      score: 90 - index,
      reasons,
      isInExamField: !examFields.includes(3),
    })),
    lockedCount: 0,
    dimensionScores: {
      people: 0,
      numbers: 1,
      science: 0.5,
      creative: 0,
      practical: 0,
      business: 0,
    },
    hasClearPreference: true,
    suggestedExamField: null,
    expiry: null,
    ...overrides,
  };
}

export function buildDeadline(overrides) {
  return {
    id: 'deadline-1',
    title: 'Essay',
    titleEn: null,
    dueAt: '2027-01-12T10:00:00Z',
    system: false,
    isExamStart: false,
    done: false,
    nextReminderAt: '2027-01-11T08:00:00Z',
    ...overrides,
  };
}

export function buildBooking(minutesAhead, overrides) {
  const getInstant = (offsetMinutes) =>
    new Date(Date.now() + (minutesAhead + offsetMinutes) * 60_000).toISOString();
  return {
    id: 'booking-1',
    roomId: 'booking-1',
    role: 'student',
    peerName: 'Mentor',
    mentorId: 'mentor-1',
    programmeId: INFORMATICS.id,
    state: 'booked',
    startsAt: getInstant(0),
    endsAt: getInstant(30),
    opensAt: getInstant(-5),
    cancellableUntil: getInstant(-720),
    ...overrides,
  };
}
