import type {Condition, Machine, QueueMode} from '../../../core/venues/Venue';
import {
  machineSchema,
  type MachineInput,
} from '../../../core/venues/VenueSchema';
import {asText, type RecordForm} from './RecordForm';

export interface MachineValues {
  gameId: string;
  version: string;
  count: string;
  queueMode: QueueMode;
  condition: Condition;
  price: string;
  note: string;
}

export const blankMachine = (gameId = ''): MachineValues => ({
  gameId,
  version: '',
  count: '1',
  queueMode: 'unknown',
  condition: 'unknown',
  price: '',
  note: '',
});

export const machineForm: RecordForm<Machine, MachineValues, MachineInput> = {
  feed: 'venues',
  path: '/machines',
  schema: machineSchema,
  toValues: machine => ({
    gameId: machine.gameId,
    version: machine.version,
    count: asText(machine.count),
    queueMode: machine.queueMode,
    condition: machine.condition,
    price: asText(machine.price),
    note: asText(machine.note),
  }),
};
