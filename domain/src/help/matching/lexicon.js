const createWordSet = (list) => new Set(list.trim().split(/\s+/));

/** Removed from every text. */
export const FILLER_WORDS = createWordSet(`
  a an the just really very also please kindly hi hello hey howdy yo um uh oh hmm actually basically
  literally honestly so lol thanks thank sorry quick wondering curious bro sir exactly maybe probably
  usually typically roughly approximately like some btw anyway pretty kinda actual realistically
  generally normally currently wtf omg ugh damn yeah yep man folks perhaps possibly totally
`);

/** A phrase may span them, so "hook it up" matches "hook up". */
export const STOP_WORDS = createWordSet(`
  i me my myself we us our you your yours he him his she her they them their it its this that these
  those there here is am are was were be been being do does did doing have has had having will would
  shall should could can may might and or but if then than as at of with by from about any
  trailer trailers
`);

/** They tell two passages apart ("when", "why"), but say nothing about the subject. */
export const WEAK_WORDS = createWordSet(`
  what when where why who which how much many not no never to for in on into onto up down out off
  over under back away through after before while until still already again yet now ever even only
  all each every other another more most less same one get gets getting got go goes going gone went
  come comes came take takes took make makes made put give gave need needs needed want wants wanted
  know say says saying said tell told think try trying tried use using used see look looks let
  supposed happen happens thing things something anything someone somebody anyone way good ok okay
  alright fine well right able possible mean means question because too sure else whether since
  once both either lot bit little enough plan planning hoping thinking problem cool big
  coming whole supposed keeps looking having along around rather chance able ago
  taken seems felt people
`);

/** The stemmer would merge each with an unrelated word: "rating" with "rate", "receiver" with "receive". */
export const UNSTEMMED_WORDS = createWordSet(`
  accountant apartment belongings combination connection controller different direction
  droppings electrical equipment evening expense extras gas generator ics important itemized leaves
  lowes manager one operator optional personal progressive promote rating receiver response
  responsive roofing savings security siding
`);

/** Contractions, and texting spellings that are too far from the word for spelling correction. */
export const SHORTHAND = new Map(
  `abt=about, acct=account, addy=address, amt=amount, arent=are not, asap=right now, avail=available,
  b4=before, bc=because, bout=about, cannot=can not, cant=can not, cc=card, couldnt=could not,
  cuz=because, da=the, didnt=did not, dims=dimensions, dis=this, dl=license, diff=difference,
  gimme=give me, lemme=let me, dunno=do not know, dmg=damage,
  doesnt=does not, dont=do not, em=them, gonna=going to, gotta=have to, hasnt=has not,
  havent=have not, hes=he is, hows=how is, hr=hour, hrs=hours, hw=how, idk=do not know,
  ill=i will, im=i am, incl=included, info=information, ins=insurance, isnt=is not, itll=it will,
  ive=i have, lb=pounds, lbs=pounds, mi=miles, mins=minutes, msg=message, msgs=messages, n=and,
  nite=night, pic=photo, pics=photos, pls=please, plz=please, pmt=payment, ppl=people, pw=password,
  r=are, req=request, rn=right now, sat=saturday, shes=she is, thats=that is, theres=there is,
  theyre=they are, tho=but, thru=through, thx=thanks, til=until, till=until, tmr=tomorrow,
  tmrw=tomorrow, trlr=trailer, txt=text, u=you, ur=your, w=with, wanna=want to, wasnt=was not,
  wat=what, wats=what is, wen=when, whatll=what will, whats=what is, whens=when is, wheres=where is,
  whos=who is, wk=week, wud=would, duz=does, wkend=weekend, elec=electric, yds=yards,
  yd=yard, guys=you, ud=you would, itd=it would, wld=would, cud=could, cn=can, hv=have, wht=what,
  wknd=weekend, wks=weeks, wont=will not, wouldnt=would not, wt=weight,
  sumone=someone, sz=size, rm=room, apt=apartment, b=be, bp=bumper pull, gn=gooseneck,
  byo=bring your own, dep=deposit, dose=does, enuf=enough, hav=have, ht=height, lng=long,
  notif=notification, notifs=notifications, pu=pickup, resv=reservation, rez=reservation,
  sm=small, lg=large, tmw=tomorrow, tonite=tonight, urs=yours, veh=vehicle, wer=where, whr=where,
  wo=without, xtra=extra, yday=yesterday, mo=month, mos=months, nxt=next, mch=much, cust=customer,
  svc=service, reqd=required, qty=how many, approx=about, cond=condition, loc=location,
  wut=what, wuts=what is, y=why, ya=you, yall=you, youre=you are, yr=year, yrs=years`
    .split(/,\s+/)
    .map((entry) => entry.split('='))
    .map(([shorthand, words]) => [shorthand, words.split(' ')]),
);

export const NUMBER_WORDS = new Map(
  'two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'
    .split(' ')
    .map((word, index) => [word, index + 2]),
);
