import { foldStrings } from '../../src/strings/fold';

it.each([
  ['tri-fold', 'mm', 'The flap is 3 mm shorter'],
  ['tri-fold', 'in', 'The flap is about 1/8 in shorter'],
  ['tri-fold', 'in', 'take off only about 1/16 in,'],
  ['gate-fold', 'in', 'Each flap is about 1/32 in short'],
])('the %s note in %s says "%s"', (foldStyle, units, expected) => {
  expect(foldStrings.panelNotes[foldStyle](units)).toContain(expected);
});
