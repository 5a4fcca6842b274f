import accidentsAndBreakdowns from './accidentsAndBreakdowns.js';
import answeringRequests from './answeringRequests.js';
import beforeYouBook from './beforeYouBook.js';
import bills from './bills.js';
import calendarSync from './calendarSync.js';
import canITowIt from './canITowIt.js';
import cancellationsAndRefunds from './cancellationsAndRefunds.js';
import changingDates from './changingDates.js';
import contactingSupport from './contactingSupport.js';
import coverage from './coverage.js';
import damageClaims from './damageClaims.js';
import declinedCards from './declinedCards.js';
import drivingWithATrailer from './drivingWithATrailer.js';
import dumpBoatAndHorseTrailers from './dumpBoatAndHorseTrailers.js';
import extrasAndDelivery from './extrasAndDelivery.js';
import findingATrailer from './findingATrailer.js';
import gearAndCondition from './gearAndCondition.js';
import hitchingUp from './hitchingUp.js';
import holdsAndCharges from './holdsAndCharges.js';
import idVerification from './idVerification.js';
import inspections from './inspections.js';
import instantBookAndHours from './instantBookAndHours.js';
import lateReturns from './lateReturns.js';
import listingATrailer from './listingATrailer.js';
import loading from './loading.js';
import managingAListing from './managingAListing.js';
import noSignal from './noSignal.js';
import payingInTheApp from './payingInTheApp.js';
import payouts from './payouts.js';
import pickupAndReturn from './pickupAndReturn.js';
import pricesAndFees from './pricesAndFees.js';
import privacyAndMessages from './privacyAndMessages.js';
import reportingAndBlocking from './reportingAndBlocking.js';
import requesting from './requesting.js';
import reviews from './reviews.js';
import selfService from './selfService.js';
import sizeAndWeight from './sizeAndWeight.js';
import upkeep from './upkeep.js';
import whoCanRent from './whoCanRent.js';
import yourAccount from './yourAccount.js';

/**
 * An article is `{ slug, title, summary, passages }`. A passage answers one question and stands
 * alone: `{ id, heading, illustration?, text, steps?, points?, forTrailer?, covers?, asks }`.
 * docs/assistant.md describes each field.
 */
export const HELP_TOPICS = [
  {
    id: 'choosing',
    name: 'Choosing a trailer',
    articles: [findingATrailer, sizeAndWeight, gearAndCondition, beforeYouBook],
  },
  {
    id: 'renting',
    name: 'Renting',
    articles: [
      whoCanRent,
      requesting,
      instantBookAndHours,
      extrasAndDelivery,
      changingDates,
      cancellationsAndRefunds,
    ],
  },
  {
    id: 'paying',
    name: 'Paying',
    articles: [pricesAndFees, holdsAndCharges, declinedCards, bills, payingInTheApp],
  },
  {
    id: 'trips',
    name: 'On a trip',
    articles: [pickupAndReturn, selfService, inspections, lateReturns, noSignal, reviews],
  },
  {
    id: 'protection',
    name: 'Coverage and claims',
    articles: [coverage, damageClaims, accidentsAndBreakdowns],
  },
  {
    id: 'towing',
    name: 'Towing safely',
    articles: [canITowIt, hitchingUp, loading, drivingWithATrailer, dumpBoatAndHorseTrailers],
  },
  {
    id: 'hosting',
    name: 'Hosting',
    articles: [listingATrailer, managingAListing, calendarSync, upkeep, answeringRequests, payouts],
  },
  {
    id: 'account',
    name: 'Account and safety',
    articles: [
      idVerification,
      privacyAndMessages,
      reportingAndBlocking,
      yourAccount,
      contactingSupport,
    ],
  },
];

export const ARTICLES = HELP_TOPICS.flatMap((topic) => topic.articles);

export const findArticle = (slug) => ARTICLES.find((article) => article.slug === slug);

export const topicOf = (article) => HELP_TOPICS.find((topic) => topic.articles.includes(article));

export const PASSAGES = ARTICLES.flatMap((article) => article.passages);

export const findPassage = (id) => PASSAGES.find((passage) => passage.id === id);

export const findArticleOf = (passage) =>
  ARTICLES.find((article) => article.passages.includes(passage));
