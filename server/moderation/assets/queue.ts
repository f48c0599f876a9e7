const timeFormat = new Intl.DateTimeFormat(document.documentElement.lang, { dateStyle: 'medium', timeStyle: 'short' });
for (const time of document.querySelectorAll('time')) time.textContent = timeFormat.format(new Date(time.dateTime));

// `required` accepts a reason of only spaces, which the server refuses.
const reasonField = document.querySelector('textarea');
reasonField?.addEventListener('change', () => (reasonField.value = reasonField.value.trim()));

export {};
