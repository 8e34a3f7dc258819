import { DEFAULT_INK_TIERS } from '../../../src/domain/ink/ink-tiers';
import {
  duplicateOption,
  upsertOption,
} from '../../../src/domain/price-list/edit-options';

it('numbers a duplicate past the labels already in use', () => {
  const options = [
    { id: 'first', label: 'Silk' },
    { id: 'second', label: 'silk (2)' },
  ];
  const labels = duplicateOption(options, options[0], 'copy').map(
    option => option.label,
  );
  expect(labels).toEqual(['Silk', 'Silk (3)', 'silk (2)']);
});

it('keeps the label of a duplicate within 40 characters', () => {
  const option = { id: 'first', label: 'x'.repeat(40) };
  expect(duplicateOption([option], option, 'copy')[1].label).toBe(
    `${'x'.repeat(36)} (2)`,
  );
});

it('adds an ink tier in level order', () => {
  const [light, medium, heavy] = DEFAULT_INK_TIERS;
  expect(upsertOption([light, heavy], medium).map(tier => tier.level)).toEqual([
    'light',
    'medium',
    'heavy',
  ]);
});
