export type AdSlotProps = {
  /** 0 for the first slot of a list. */
  slotIndex: number;
};
