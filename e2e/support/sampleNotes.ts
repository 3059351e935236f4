import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

/** The local date `offset` days from today, as a task line writes it. */
export const dayFromNow = (offset: number) => format(addDays(new Date(), offset), 'yyyy-MM-dd');

/** A small workspace that looks lived in. */
export const sampleNotes = () => ({
  'Kitchen refit.md': `The fitter comes next month. Costs are in [[Budget]].

- [ ] Call plumber @${dayFromNow(1)}
  Ask about moving the sink
  Mornings are best
- [ ] Order tiles @${dayFromNow(-2)}
- [ ] Paint the hall
  - [x] Tape edges
  - [ ] Buy primer @${dayFromNow(0)}
- [x] Measure the worktop
`,
  'Budget.md': `Quartz costs more than oak, but lasts.

- [ ] Compare three quotes for the [[Kitchen refit]] @${dayFromNow(4)}
- [ ] Renew home insurance @${dayFromNow(20)}
`,
  'Garden.md': `## Spring

- [ ] Trim the hedge before the birds start nesting, and take the cuttings to the tip
- [ ] Sow **sweet peas** @${dayFromNow(0)}
- [x] Clear the pond
`,
  'Reading list.md': 'Borrow something on pruning for the [[Garden]].\n',
});
