import { declineRequests, isOpen, listRequests, listTripsOf } from '../rules.js';
import { signUp, verifyId } from '../world.js';
import { isBillOpen } from './bills.js';
import { REASON } from './targets.js';

const listPeople = ({ people }) => people.map((person) => ({ person }));

const moderatePerson = (action) => (target, world) =>
  world.staff.post(`/staff/people/${target.person.id}/${action}`, REASON);

const getOtherName = ({ name }) => `${name}s`;

const hasUnfinishedBusiness = (world, person) =>
  listTripsOf(world, person).some(
    (trip) =>
      isOpen(trip) ||
      isBillOpen(trip) ||
      (trip.renter === person && trip.balanceCents > 0) ||
      (trip.owner === person && (trip.ownerShareCents > 0 || trip.paidOutCents < trip.earnedCents)),
  );

export const ACCOUNT_ACTIONS = [
  {
    name: 'block',
    weight: 3,
    listTargets: ({ people }) =>
      people.flatMap((blocker) => people.map((blocked) => ({ blocker, blocked }))),
    isAllowed: ({ blocker, blocked }) => blocker !== blocked,
    send: ({ blocker, blocked }) => blocker.client.put(`/blocks/${blocked.id}`),
    update({ blocker, blocked }, world) {
      world.blocks.push({ blocker, blocked });
      for (const request of listRequests(listTripsOf(world, blocked))) {
        if (request.renter === blocker) request.status = 'cancelled';
        if (request.owner === blocker) request.status = 'declined';
      }
    },
  },
  {
    name: 'unblock',
    weight: 6,
    listTargets: ({ blocks }) => blocks,
    isAllowed: () => true,
    send: ({ blocker, blocked }) => blocker.client.delete(`/blocks/${blocked.id}`),
    update({ blocker, blocked }, world) {
      world.blocks = world.blocks.filter(
        (block) => block.blocker !== blocker || block.blocked !== blocked,
      );
    },
  },
  {
    name: 'suspend',
    weight: 2,
    listTargets: listPeople,
    isAllowed: ({ person }) => !person.isSuspended,
    send: moderatePerson('suspend'),
    update({ person }, world) {
      person.isSuspended = true;
      declineRequests(listTripsOf(world, person));
    },
  },
  {
    name: 'reinstate',
    weight: 15,
    listTargets: listPeople,
    isAllowed: ({ person }) => person.isSuspended,
    send: moderatePerson('reinstate'),
    update({ person }) {
      person.isSuspended = false;
    },
  },
  {
    name: 'change the name',
    weight: 2,
    listTargets: listPeople,
    isAllowed: () => true,
    send: ({ person }) => person.client.patch('/me', { name: getOtherName(person) }),
    update({ person }) {
      Object.assign(person, { name: getOtherName(person), isVerified: false });
    },
  },
  {
    name: 'verify the ID',
    weight: 20,
    listTargets: (world) =>
      listPeople(world).filter(({ person }) => !person.isVerified && !person.isSuspended),
    isAllowed: () => true,
    send: ({ person }, world) => verifyId(world, person),
    update({ person }) {
      person.isVerified = true;
    },
  },
  {
    name: 'delete the account',
    weight: 2,
    listTargets: listPeople,
    isAllowed: ({ person }, world) => !hasUnfinishedBusiness(world, person),
    send: ({ person }) => person.client.delete('/me'),
    update({ person }, world) {
      person.isDeleted = true;
      world.people = world.people.filter((other) => other !== person);
      world.deletedPeople.push(person);
      world.blocks = world.blocks.filter(({ blocker }) => blocker !== person);
      for (const listing of world.listings) {
        if (listing.owner === person) listing.status = 'deleted';
      }
    },
  },
  {
    name: 'sign up again',
    weight: 30,
    listTargets: ({ deletedPeople }) => deletedPeople.map((person) => ({ person })),
    isAllowed: () => true,
    send: async ({ person }, world) => ({
      ok: true,
      body: await signUp(world, person.googleAccount),
    }),
    update({ person }, world, successor) {
      // A suspension and others' blocks carry over.
      successor.isSuspended = person.isSuspended;
      for (const block of world.blocks) {
        if (block.blocked === person) block.blocked = successor;
      }
      world.deletedPeople = world.deletedPeople.filter((other) => other !== person);
      world.people.push(successor);
    },
  },
];
