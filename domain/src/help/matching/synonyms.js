/** Words and phrases that mean the same here. One may sit in several groups, and any form of it counts. */
export const SYNONYMS = {
  // People
  owner: 'owner, host, seller, lender, lister',
  renter: 'renter, customer, guest, borrower, client',
  member: 'person, people, user, member, guy, dude, lady, man, woman, stranger, public',
  support:
    'support, customer service, help desk, agent, human, representative, rep, operator, real person, live person, staff, manager, ticket, complaint',

  // Booking
  booking: 'book, reserve, reservation, rent, rental, trip, request',
  accept: 'accept, approve, approval, confirm, say yes, sign off',
  refuse:
    'decline, reject, deny, denied, refuse, turn down, say no, fail, failure, unsuccessful, wont go through, didnt go through, not going through',
  reply:
    'reply, respond, response, answer, hear back, heard back, get back to, ignore, ghost, unresponsive',
  waiting: 'wait, pending, stuck, processing, queued',
  cancel:
    'cancel, cancellation, cancelation, call off, back out, bail, flake, withdraw, dont need, dont want, no longer, anymore, changed mind, nevermind',
  refund: 'refund, refundable, money back, reimburse, reimbursement',
  change: 'change, edit, modify, update, switch, swap, adjust, correct, different',
  reschedule:
    'reschedule, postpone, push back, rebook, move date, move booking, move reservation, move trip, move rental',
  extend:
    'extend, extension, longer, extra day, more day, another day, additional day, add day, more time, extra night',
  date: 'date, day, weekend, week, monday, tuesday, wednesday, thursday, friday, saturday, sunday',
  soon: 'today, tonight, tomorrow, right now, same day, short notice, immediately, instant',
  search: 'search, find, browse, looking for, filter, result',
  nearby: 'near, nearby, nearest, closest, area, local, around, town, city',
  kind: 'type, kind, sort',
  favorite: 'save, favorite, bookmark, wishlist, heart',

  // Money
  price: 'price, cost, rate, total, expensive, cheap, pricey, quote, how much',
  fee: 'fee, surcharge, commission, percent, percentage, cut, markup, penalty',
  pay: 'pay, paid, payed, payment, charge, bill',
  card: 'card, credit card, debit, visa, mastercard, amex',
  hold: 'hold, authorization, preauthorization, preauth, pending charge, pending transaction',
  deposit: 'deposit, money down, down payment, collateral',
  outside:
    'cash, venmo, zelle, paypal, cashapp, cash app, outside app, off app, off platform, directly',
  payout:
    'payout, pay out, paid out, get paid, get payed, got paid, earn, earnings, income, cash out, payday, direct deposit',
  bank: 'bank, bank account, routing, checking account, savings account, direct deposit, ach, credit union',
  receipt: 'receipt, invoice',
  discount: 'discount, coupon, promo, voucher, haggle, negotiate',
  tax: 'tax, 1099, irs, w9',

  // Coverage and trouble
  coverage: 'coverage, cover, insurance, insure, protection, protect, waiver, warranty, deductible',
  compare: 'compare, difference, versus, vs',
  required: 'require, mandatory, optional, must, necessary, forced, skip',
  damage:
    'damage, dent, ding, scratch, scrape, scuff, bent, bend, broke, broken, break, crack, bust, smash, ruin, destroy, trashed, tore, torn, messed up, banged up, repair',
  claim: 'claim, dispute, blame, accuse',
  accident:
    'accident, crash, wreck, collision, hit, rear end, sideswipe, fender bender, totaled, rollover, flip',
  breakdown:
    'breakdown, break down, broke down, flat tire, blowout, blew, blown, puncture, stranded, roadside, aaa',
  road: 'road, highway, freeway, interstate',
  theft: 'steal, stole, stolen, theft, thief',
  scam: 'scam, scammer, fraud, fake, suspicious, sketchy, shady, fishy, bogus, rip off, ripoff',
  abuse:
    'harass, threaten, threat, rude, abuse, abusive, creepy, spam, bother, insult, inappropriate, stalk',
  suspended: 'suspend, suspension, ban, kicked off',

  // The trip
  pickup: 'pickup, pick up, collect, handover, handoff, meet',
  return:
    'return, drop off, dropoff, bring back, brought back, give back, take back, trailer back, due back, came back, come back',
  late: 'late, overdue, delay, past due, behind schedule',
  address: 'address, location, located, directions, house, home, driveway, where live',
  delivery: 'deliver, delivery',
  photo: 'photo, photograph, picture, pic, image, camera, snapshot',
  inspection:
    'inspect, inspection, walkaround, walk around, walkthrough, checklist, check in, condition',
  offline:
    'offline, signal, reception, internet, wifi, cell service, cell coverage, no service, connection, network, dead zone, airplane mode',
  message: 'message, chat, text, dm, inbox, conversation, thread',
  send: 'send, sent, submit, upload',
  review: 'review, rating, feedback, star, rate owner, rate renter, rate host',

  // Towing
  tow: 'tow, pull',
  haul: 'haul, carry, transport, move',
  vehicle: 'vehicle, truck, pickup truck, suv, car, van, minivan, sedan, crossover',
  model:
    'suv, half ton, ford, chevy, gmc, dodge, ram, toyota, honda, nissan, subaru, jeep, kia, tesla, f150, f 150, f250, f 250, f350, silverado, sierra, tacoma, tundra, tahoe, suburban, explorer, expedition, ranger, 4runner, highlander, rav4, crv, outback, wrangler, durango, ridgeline',
  weight: 'weight, weigh, heavy, heaviest, pound, lb, ton',
  capacity: 'capacity, payload, gvwr, overload, weight limit, max weight, max load',
  hitch: 'hitch, ball, coupler, receiver, pintle',
  attach: 'hitch up, hook, hook up, hookup, attach, connect, latch',
  detach: 'unhitch, unhook, detach, disconnect, uncouple',
  plug: 'plug, connector, wiring, adapter, harness, 4 pin, 5 pin, 7 pin, 7 way, 4 flat, prong',
  lights: 'light, blinker, taillight, turn signal, brake light',
  secure: 'tie down, tiedown, tie, strap, strap down, secure, ratchet, binder, chain down, bungee',
  cargo: 'cargo, load, belongings, freight',
  furniture:
    'furniture, couch, sofa, mattress, fridge, refrigerator, appliance, dresser, piano, washer, boxes',
  material: 'gravel, dirt, mulch, sand, soil, rock, debris, concrete, brush, junk, shingles',
  machine: 'skid steer, bobcat, tractor, excavator, backhoe, machine, equipment, forklift',
  smallMachine:
    'mower, lawnmower, zero turn, atv, utv, quad, four wheeler, golf cart, motorcycle, bike',
  sway: 'sway, fishtail, fish tail, wobble, whip, swerve, wag, unstable, squirrelly',
  reverse: 'reverse, back up, backup, back into, jackknife',
  speed: 'speed, fast, mph',
  advice: 'tip, advice, trick, pointer',
  size: 'size, length, width, wide, dimension, feet, foot, ft, how big',

  // Hosting and the account
  listing: 'list, ad, advert, advertise, post, publish, rent out',
  pause: 'pause, unlist, delist, deactivate, take down, snooze, hide',
  availability:
    'availability, available, unavailable, calendar, blackout, block off, block out, block date, block day',
  rules: 'rule, allowed, permitted, restriction, prohibited',
  remove: 'delete, remove, erase, wipe, get rid',
  identity:
    'id, identity, identification, license, licence, drivers license, passport, selfie, verify, verification, unverified',
  hidden: 'hidden, hide, mask, censor, redact, blocked out, blanked, starred out, asterisk, dots',
  phone: 'phone, phone number, cell, telephone',
  account: 'account, profile',
  signIn: 'sign in, signin, log in, login, log on, password, sign up, signup, register',
  signOut: 'sign out, log out, logout, log off',
  notification: 'notification, notify, alert, reminder, unsubscribe',
};

/** The groups that come up in talk about anything, and so say less about the subject. */
export const EVERYDAY_GROUPS = ['member', 'change', 'date', 'soon', 'kind', 'compare', 'advice'];
