import { createNoteHtml } from '../../src/export/noteHtml';
import { createNote } from '../../test/library';

test('the heading, the local date and the body appear in that order', () => {
  const note = createNote({
    title: 'Biology L3',
    body: 'Glycolysis',
    createdAt: '2026-01-06T03:00:00.000Z',
  });
  expect(createNoteHtml(note)).toMatch(
    /<h1>Biology L3<\/h1>.*January 5, 2026.*Glycolysis/s,
  );
});

test.each(['title', 'body', 'language'])(
  'markup in the %s is escaped',
  field => {
    const html = createNoteHtml(createNote({ [field]: '"><script>a&b' }));
    expect(html).toContain('&quot;&gt;&lt;script&gt;a&amp;b');
    expect(html).not.toContain('<script>');
  },
);

test('the document has no literal "#"', () => {
  expect(createNoteHtml(createNote({ body: 'C# and #1' }))).not.toContain('#');
});

test.each(['\n', '\r\n', '\r', '\u2028'])('%j ends a line', lineBreak => {
  const body = ['One', '', 'Two'].join(lineBreak);
  expect(createNoteHtml(createNote({ body }))).toContain(
    '<p dir="auto">One</p><br><p dir="auto">Two</p>',
  );
});
