// The shell lists the first screen's fonts, data and photos. Asked for any earlier, they would share
// the network with this script. From here on it is idle, while the app starts.
const preloads = document.querySelector<HTMLTemplateElement>('template#preloads');
if (preloads) document.head.append(preloads.content);

export {};
