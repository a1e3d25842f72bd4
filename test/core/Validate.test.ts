import {number, object} from 'yup';
import {trimmedText} from '../../core/validation/Text';
import {validate} from '../../core/validation/Validate';

const schema = object({
  name: trimmedText(5).required(),
  count: number().integer().min(1),
});

test('casts input and drops unknown fields', () => {
  expect(validate(schema, {name: ' a😀 ', count: '2', id: 'x'})).toEqual({
    ok: true,
    value: {name: 'a😀', count: 2},
  });
});

test.each([
  [{name: ' '}, {name: {key: 'fields.required'}}],
  [{name: {}}, {name: {key: 'fields.invalid'}}],
  [{name: 'abcdef'}, {name: {key: 'fields.tooLong', values: {max: 5}}}],
  [{name: 'a\0'}, {name: {key: 'fields.badCharacter'}}],
  [{name: 'a', count: 0}, {count: {key: 'fields.atLeast', values: {min: 1}}}],
  [{name: 'a', count: 'x'}, {count: {key: 'fields.number'}}],
])('names the fault in %j', (input, faults) => {
  expect(validate(schema, input)).toEqual({ok: false, faults});
});
