import ASKS from '../examples/sizeAndWeight.js';
import {
  describeAxles,
  describeCapacity,
  describeFit,
  describeSize,
  describeWeight,
} from '../trailer/index.js';

export default {
  slug: 'size-and-weight',
  title: 'Size and weight',
  summary: 'Whether your load fits, and what the trailer weighs.',
  passages: [
    {
      id: 'size',
      heading: 'How big is the trailer?',
      text: 'Each trailer’s page gives its length and, if the host lists them, its width and heights. Measure your load first, and message the host for any other measurement.',
      forTrailer: describeSize,
      covers: ['fit', 'capacity'],
      asks: ASKS.size,
    },
    {
      id: 'fit',
      heading: 'Will my load fit on the trailer?',
      text: 'Compare your load’s weight and measurements with the capacity, length and width on the trailer’s page, and read the host’s rules. The guide on Explore suggests a type and size for common loads.',
      forTrailer: describeFit,
      covers: ['capacity', 'size', 'rules'],
      asks: ASKS.fit,
    },
    {
      id: 'capacity',
      heading: 'How much can a trailer carry?',
      text: 'No more than the capacity on the listing, which is the weight of the cargo alone, and no more than your vehicle can tow. Dense loads get there long before the trailer looks full: a cubic yard of gravel weighs close to 3,000 lb. A dump trailer’s Load plan shows how high to fill it.',
      forTrailer: describeCapacity,
      covers: ['fit', 'size', 'empty-weight'],
      asks: ASKS.capacity,
    },
    {
      id: 'empty-weight',
      heading: 'What does the trailer weigh?',
      text: 'A trailer’s page shows its empty weight, if the host lists it. Empty weight plus capacity is the most that it may weigh loaded, which is usually its gross vehicle weight rating (GVWR). The plate on the trailer has the exact rating.',
      forTrailer: describeWeight,
      covers: ['capacity'],
      asks: ASKS.emptyWeight,
    },
    {
      id: 'axles',
      heading: 'How many axles does the trailer have?',
      text: 'A trailer’s page shows its axle count, if the host lists it. Two axles ride steadier and carry more; one is lighter and easier to move by hand.',
      forTrailer: describeAxles,
      covers: ['brakes', 'capacity'],
      asks: ASKS.axles,
    },
  ],
};
