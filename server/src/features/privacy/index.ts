import type { RecordType } from '../../sync/recordType.js';
import type { Feature } from '../feature.js';
import { defineArchiveRoute } from './archiveRoute.js';
import { privacyPages } from './pages.js';

export function createPrivacyFeature(recordTypes: RecordType[]): Feature {
  return { routes: [defineArchiveRoute(recordTypes), ...privacyPages] };
}
