import { parseGrade, resolveLanguageChoices } from '../../src/domain/grades';

it.each([
  ['15,5', 15.5],
  ['15.5', 15.5],
  [' 20 ', 20],
  ['0', 0],
  ['09,25', 9.25],
  ['15,', 15],
])('parses %j', (text, expected) => {
  expect(parseGrade(text)).toBe(expected);
});

it.each(['', '20,1', '-1', '1e1', '15,555', 'abc', '1,2,3'])('rejects %j', (text) => {
  expect(parseGrade(text)).toBeNull();
});

it('uses the best eligible language for each choice', () => {
  const grades = resolveLanguageChoices({ english: 15, french: 17, italian: 18, spanish: 20 });

  expect(grades).toMatchObject({
    foreign_language: 18,
    translation_language_1: 17,
    translation_language_2: 15,
  });
});
