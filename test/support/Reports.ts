import sharp from 'sharp';

/** A plain picture, as a sharp pipeline that has yet to be given a format. */
export const aPicture = (width = 40, height = 30, background = 'teal') =>
  sharp({create: {width, height, channels: 3, background}});

export const reportForm = ({images = [], ...fields} = {}) => {
  const form = new FormData();
  Object.entries({
    category: 'other',
    body: 'The hours are wrong.',
    ...fields,
  }).forEach(([name, value]) => form.append(name, value));
  images.forEach(bytes =>
    form.append('images', new Blob([bytes], {type: 'image/jpeg'}), 'a.jpg'),
  );
  return form;
};

export const postReport = (server, {token}, {key, ...fields} = {}) =>
  server.call('POST', '/reports', {
    token,
    body: reportForm(fields),
    headers: key && {'idempotency-key': key},
  });
