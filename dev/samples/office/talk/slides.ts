import { CHART } from './chart';
import { partOf, type Slide } from './deckParts';
import { NUMBER, ROLES } from './design';
import { at, cell, graphicFrame, paragraph, run, shape, solid, table } from './markup';

const title = (text: string, role = ROLES.title) =>
  shape({ name: 'Title', role, text: paragraph(run(text)) });

const HIGHLIGHTS = [
  paragraph(
    run('We carried ') +
      run('75,300 passengers', 'b="1"', solid('accent1')) +
      run(', up 18% on last season'),
  ),
  paragraph(run('The evening crossing paid for itself by July')),
  paragraph(run('Four in five seats were taken on Fridays'), 'lvl="1"'),
  paragraph(run('Most tickets were bought on the day'), 'lvl="1"'),
  paragraph(run('Nineteen in twenty sailings left on time')),
  paragraph(run('Fog cost us six days, against nine last season')),
];

const ROUTES = [
  ['Route', 'Sailings', 'Passengers', 'On time'],
  ['Town Quay to Gull Island', '612', '38,400', '96%'],
  ['Town Quay to North Beach', '458', '21,900', '95%'],
  ['Lighthouse round trip', '153', '9,200', '91%'],
  ['Evening crossing', '88', '5,800', '98%'],
].map((row) =>
  row.map((text, column) => cell(paragraph(run(text, 'sz="2000"'), column ? 'algn="r"' : ''))),
);

const STEPS = [
  ['November', 'tx2', 'Refit both boats', 'New engines, and room for twelve bicycles'],
  ['February', 'accent1', 'Open bookings', 'Season tickets go on sale a month earlier'],
  ['April', 'accent3', 'First sailing', 'The evening crossing runs every day'],
].flatMap(([month, color, step, detail], index) => [
  shape({
    name: month,
    look: at([64 + 268 * index, 180, 296, 88], index ? 'chevron' : 'homePlate') + solid(color),
    settings: '<a:bodyPr anchor="ctr"/>',
    text: paragraph(run(month, 'sz="2400" b="1"', solid('bg1')), 'algn="ctr"'),
  }),
  shape({
    name: step,
    look: at([88 + 268 * index, 292, 232, 110]),
    text:
      paragraph(run(step, 'sz="2400" b="1"'), 'algn="ctr"') +
      paragraph(run(detail, 'sz="2000"'), 'algn="ctr"'),
  }),
]);

export const SLIDES: Slide[] = [
  {
    layout: 'cover',
    section: 'This season',
    objects: [
      title('Harbour Ferries', ROLES.coverTitle),
      shape({
        name: 'Subtitle',
        role: ROLES.subtitle,
        text: paragraph(run('Season review and plans for next year')),
      }),
    ],
  },
  {
    layout: 'text',
    objects: [
      title('Our busiest summer yet'),
      shape({ name: 'Content', role: ROLES.body, text: HIGHLIGHTS.join('') }),
      NUMBER,
    ],
    notes: 'Thank the crews before showing any figures.',
  },
  {
    objects: [
      title('Passengers rose in every month'),
      graphicFrame('chart', [64, 128, 832, 364], '<c:chart r:id="rId2"/>'),
      NUMBER,
    ],
    related: [['chart', partOf('charts/chart1', 'drawingml.chart', CHART)]],
    notes: 'August includes the regatta weekend.',
  },
  {
    objects: [
      title('Gull Island leads the routes'),
      graphicFrame('table', [64, 148, 832, 300], table([382, 150, 150, 150], 60, ROUTES)),
      NUMBER,
    ],
  },
  { section: 'Next year', objects: [title('Three steps to next season'), ...STEPS, NUMBER] },
];
