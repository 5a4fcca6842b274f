const list = (text) => text.trim().split(/\s*[;\n]\s*/);

export const HOME_METRO = 'Austin, TX';

// Metros within a search's reach of each other stand together, so they draw different pictures.
export const WARM_METROS = list(`
  San Antonio, TX; Houston, TX; Dallas, TX; Fort Worth, TX; Oklahoma City, OK
  Kansas City, MO; St. Louis, MO; Indianapolis, IN; Columbus, OH; Nashville, TN
  Atlanta, GA; Charlotte, NC; Raleigh, NC; Washington, DC; Philadelphia, PA; New York, NY
  Jacksonville, FL; Orlando, FL; Tampa, FL; Miami, FL; New Orleans, LA
  Albuquerque, NM; Phoenix, AZ; Las Vegas, NV; San Diego, CA; Los Angeles, CA
  San Jose, CA; Sacramento, CA
`);

export const SNOWY_METROS = list(`
  Portland, OR; Seattle, WA; Boise, ID; Salt Lake City, UT; Denver, CO
  Minneapolis, MN; Milwaukee, WI; Chicago, IL; Detroit, MI; Pittsburgh, PA; Boston, MA
`);
