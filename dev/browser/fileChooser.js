const ACCEPTED_TYPES = {attachment: 'application/pdf,image/*', import: ''};

function chooseFiles({accept, multiple = false}) {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true, accept, multiple});
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

const readBytes = async file => new Uint8Array(await file.arrayBuffer());

export async function chooseImages({limit}) {
  const files = await chooseFiles({accept: 'image/*', multiple: limit !== 1});
  return Promise.all(files.map(readBytes));
}

export async function chooseDocument({kind}) {
  const [file] = await chooseFiles({accept: ACCEPTED_TYPES[kind]});
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    mimeType: file.type || null,
    size: file.size,
    readBytes: () => readBytes(file),
  };
}
