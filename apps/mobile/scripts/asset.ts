export interface Asset {
  /** Key of the asset in its group of the generated index. */
  name: string;
  extension: 'png' | 'wav' | 'mp3';
  render: () => Promise<Buffer>;
}
