import { idParamsSchema } from '../../http/fields.js';
import type { Route } from '../../http/route.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import type { Feature } from '../feature.js';
import { holidayRuleKind, proposeHolidayRuleEnd, proposeHolidayRules } from './holidayRules.js';
import {
  exchangeInputSchema,
  holidayRuleEndInputSchema,
  holidayRulesInputSchema,
  overrideInputSchema,
  patternInputSchema,
} from './inputSchemas.js';
import { removeChildFromSchedule } from './membership.js';
import { overrideKind, proposeOverrides } from './overrides.js';
import { patternKind, proposePattern } from './patterns.js';
import { decideProposal, type ProposalKind } from './proposals.js';

const decisionsByCommand = { accept: 'accepted', decline: 'declined', withdraw: 'withdrawn' } as const;

function defineProposalRoutes(kind: ProposalKind, path: string, singularName: string): Route[] {
  const commandRoutes = Object.entries(decisionsByCommand).map(([command, decision]) =>
    defineWriteRoute({
      operationId: `${command}${singularName}`,
      summary: `Mark the record's whole proposal as ${decision}`,
      method: 'post',
      path: `${path}/:id/${command}`,
      access: 'parent',
      params: idParamsSchema,
      apply: (write, { params }) => decideProposal(write, kind, params.id, decision),
    }),
  );
  return [...defineReadRoutes(kind.type, { path, singularName, access: 'parent' }), ...commandRoutes];
}

export const custodyFeature: Feature = {
  recordTypes: [patternKind.type, overrideKind.type, holidayRuleKind.type],
  purgeChild: removeChildFromSchedule,
  routes: [
    ...defineProposalRoutes(patternKind, '/patterns', 'Pattern'),
    ...defineProposalRoutes(overrideKind, '/overrides', 'Override'),
    ...defineProposalRoutes(holidayRuleKind, '/holiday-rules', 'HolidayRule'),
    defineWriteRoute({
      operationId: 'proposePattern',
      summary: 'Propose a repeating pattern',
      method: 'post',
      path: '/patterns',
      access: 'parent',
      body: patternInputSchema,
      apply: (write, { body }) => proposePattern(write, body),
    }),
    defineWriteRoute({
      operationId: 'proposeOverride',
      summary: 'Propose an override for a range of nights',
      method: 'post',
      path: '/overrides',
      access: 'parent',
      body: overrideInputSchema,
      apply: (write, { body }) => proposeOverrides(write, [body], body),
    }),
    defineWriteRoute({
      operationId: 'proposeExchange',
      summary: 'Propose two overrides that are decided together',
      method: 'post',
      path: '/exchanges',
      access: 'parent',
      body: exchangeInputSchema,
      apply: (write, { body }) => proposeOverrides(write, body.overrides, body),
    }),
    defineWriteRoute({
      operationId: 'proposeHolidayRules',
      summary: 'Propose holiday rules that are decided together',
      method: 'post',
      path: '/holiday-rules',
      access: 'parent',
      body: holidayRulesInputSchema,
      apply: (write, { body }) => proposeHolidayRules(write, body.rules, body),
    }),
    defineWriteRoute({
      operationId: 'proposeHolidayRuleEnd',
      summary: 'Propose ending a holiday rule',
      method: 'post',
      path: '/holiday-rules/:id/end',
      access: 'parent',
      params: idParamsSchema,
      body: holidayRuleEndInputSchema,
      apply: (write, { params, body }) => proposeHolidayRuleEnd(write, params.id, body),
    }),
  ],
};
