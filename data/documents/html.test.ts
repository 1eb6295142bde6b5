import { html } from './html';

test('interpolated text is escaped', () => {
  expect(html`<p>${'<img src="x"> & co'}</p>`.source).toBe(
    '<p>&lt;img src=&quot;x&quot;&gt; &amp; co</p>',
  );
});

test('nested markup and lists are inserted as they are', () => {
  expect(html`<p>${[html`<b>1</b>`, 0, null, false]}</p>`.source).toBe(
    '<p><b>1</b>0</p>',
  );
});
