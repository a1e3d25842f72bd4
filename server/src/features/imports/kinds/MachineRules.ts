import snakeCase from 'lodash/snakeCase';
import {message} from '../../../../../core/messages/Message';
import {
  machineSchema,
  MAX_MACHINES,
} from '../../../../../core/venues/VenueSchema';
import type {MachineDraft, VenueDraft} from '../../catalogue/Drafts';
import type {Column} from '../files/Columns';
import {fromSchema} from '../plan/CellReaders';
import type {PartRules, PlanInput} from '../plan/Rules';
import {gameCell} from './GameRows';
import {visibleName} from './Names';

const NEW_MACHINE: MachineDraft = {
  gameId: '',
  version: '',
  count: 1,
  queueMode: 'unknown',
  note: null,
  price: null,
  condition: 'unknown',
};

const FIELDS = [
  'version',
  'count',
  'queueMode',
  'price',
  'condition',
  'note',
] as const;
const COLUMNS = ['game', ...FIELDS].map(snakeCase) as Column[];

const keyOf = ({gameId, version = ''}: Partial<MachineDraft>): string =>
  visibleName(`${gameId}\0${version}`);

export const machineRules = ({
  games,
  options: {newVersions},
  findings,
}: PlanInput<VenueDraft>): PartRules<VenueDraft, MachineDraft> => ({
  max: MAX_MACHINES,
  of: venue => venue.machines,
  isIn: row => COLUMNS.some(column => row[column]),
  readers: [
    gameCell(games),
    row => {
      if (!row.game) {
        findings.fault(row, 'game', message('imports.faults.missing'));
      }
      return undefined;
    },
    ...FIELDS.map(field =>
      fromSchema<MachineDraft>(machineSchema, field, text =>
        field === 'count' ? text.replace(/(?<=.)台$/, '') : text,
      ),
    ),
  ],
  keyOf,
  identityOf: keyOf,
  familyOf: ({gameId = ''}) => gameId,
  replaces: ({row, fields: {version}}, _venue, unclear) => {
    // An empty cell names no new version; it leaves the stored one.
    if (!version && !unclear) {
      return true;
    }
    if (!newVersions || (newVersions === 'replace' && unclear)) {
      const cause = newVersions ? 'severalMachines' : 'newVersion';
      findings.fault(row, 'version', message(`imports.faults.${cause}`));
      return false;
    }
    findings.assume(newVersions === 'add' ? 'versionsAdded' : 'upgraded', row);
    return newVersions === 'replace';
  },
  apply: (fields, stored = NEW_MACHINE) => ({...stored, ...fields}),
  onAdded: ({row, fields}) => {
    if (!fields.count) {
      findings.assume('count', row);
    }
    if (!fields.queueMode) {
      findings.assume('queueMode', row);
    }
  },
});
