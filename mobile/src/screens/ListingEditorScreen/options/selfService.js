import { formatCount } from '@towfolk/domain/format';
import { AUTO_CONFIRM_HOURS } from '@towfolk/domain/selfService';
import { ACCESS_CODE_HOURS } from '@towfolk/domain/trips';
import { SwitchRow } from '../../../components/form';
import { ListRow, RowGroup } from '../../../components/ui';
import { EditorField } from '../components/EditorField';

const TERMS = [
  {
    icon: 'time-outline',
    title: `The code opens ${formatCount(ACCESS_CODE_HOURS, 'hour')} before pickup`,
    detail: 'Only for a paid trip. Once the renter opens it, neither of you can cancel.',
  },
  {
    icon: 'camera-outline',
    title: 'The renter takes the photos',
    detail: `By turning this on, you agree that their pickup and return count as confirmed if you don’t answer in ${AUTO_CONFIRM_HOURS} hours.`,
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'You still have your say',
    detail: 'After a return you can report damage, send a bill, or tell us that it isn’t back.',
  },
];

function SelfServiceFields({ form }) {
  const isOn = form.values.selfService;
  return (
    <>
      <RowGroup>
        <SwitchRow
          label="Offer self-service"
          value={isOn}
          onChange={(value) => form.change({ selfService: value })}
        />
      </RowGroup>
      {(isOn || form.mistakes.accessCode) && (
        <EditorField
          form={form}
          name="accessCode"
          label="Access code"
          hint="For your lockbox, coupler lock or gate. A new code reaches your open trips too."
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <RowGroup>
        {TERMS.map((term) => (
          <ListRow key={term.title} {...term} />
        ))}
      </RowGroup>
    </>
  );
}

export const selfService = {
  group: 'handover',
  rank: 30,
  name: 'Self-service',
  icon: 'key-outline',
  summarize: ({ values }) =>
    values.selfService ? 'On · Renters use an access code' : 'Off · You meet the renter',
  lead: 'Let renters pick up and return while you’re away.',
  fields: ['selfService', 'accessCode'],
  Fields: SelfServiceFields,
};
