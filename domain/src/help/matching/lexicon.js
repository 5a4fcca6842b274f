const words = (list) => list.trim().split(/\s+/);

/** Dropped before anything else, so "hook it up" reads as "hook up". */
export const STOP_WORDS = words(`
  a an the i im ive ill me my mine myself we us our you your youre yours yall he hes him his she
  shes her they theyre them their it its itself this that thats these those there theres here is am
  are was were be been being do does did doing have has had having will would shall should could can
  may might and or but so if then than as at of with by from about just really very also too
  please kindly hi hello hey ok okay um uh oh well actually basically literally like some any
  whats hows guys lol
`);

/** They tell two answers apart ("when", "why"), but are no sign that a question is about Towfolk. */
export const WEAK_WORDS = words(`
  what when where why who which how much many long far not no never cant cannot wont dont doesnt
  didnt isnt arent wasnt hasnt havent wouldnt to for in on into onto up down out off over under back
  away through after before while until still already again yet now ever even only all each every
  other another more most less same one two three couple few get gets getting got go goes going gone
  went come comes came take takes took make makes made put give gave need needs want wants know say
  says saying said tell told think try trying tried use using used see look looks let supposed
  happen happens work works thing things stuff something anything someone somebody anyone way good
  best better new old big right able possible mean means question wondering
`);

/** Texting spellings that are too far from the word for spelling correction. */
export const SHORTHAND = new Map(
  Object.entries({
    acct: 'account',
    addy: 'address',
    abt: 'about',
    asap: 'right now',
    b4: 'before',
    bc: 'because',
    cc: 'card',
    cuz: 'because',
    dl: 'license',
    gonna: 'going to',
    gotta: 'have to',
    hr: 'hour',
    hrs: 'hours',
    idk: 'dont know',
    kinda: 'kind of',
    lbs: 'pounds',
    msg: 'message',
    msgs: 'messages',
    n: 'and',
    pls: 'please',
    plz: 'please',
    ppl: 'people',
    pw: 'password',
    r: 'are',
    rn: 'right now',
    tho: 'but',
    thru: 'through',
    tmrw: 'tomorrow',
    trlr: 'trailer',
    txt: 'text',
    u: 'you',
    ur: 'your',
    w: 'with',
    wanna: 'want to',
    wat: 'what',
    wen: 'when',
    wheres: 'where',
    whens: 'when',
    whos: 'who',
    wknd: 'weekend',
    wut: 'what',
    y: 'why',
  }),
);
