import { PARTIES } from '@towfolk/domain/trips';
import { Quote } from '../../../components/trips/Quote';
import { nameParty } from './nameParty';

export const PartyNotes = ({ booking, inspection }) =>
  PARTIES.filter((party) => inspection[`${party}Notes`]).map((party) => (
    <Quote key={party} label={nameParty(party, booking)} text={inspection[`${party}Notes`]} />
  ));
