import type { ReactElement } from 'react';
import { PillGroup } from '../../components/Pills';

const options = [
  { value: false, label: 'This event' },
  { value: true, label: 'This and following' },
];

export function SeriesScopePills(props: {
  value: boolean;
  onChange(isFollowingIncluded: boolean): void;
}): ReactElement {
  return <PillGroup label="Apply to" options={options} {...props} />;
}
