import { UNIT_SYSTEMS } from '@shared-recipe-shopping/core';
import { z } from 'zod';
import { remembered } from '@/device/remembered';

const { useChoice, set } = remembered('unit-system', z.enum(UNIT_SYSTEMS), 'asWritten');

/** The units that hints use on this device. */
export const useUnitSystem = () => useChoice(({ value }) => value);
export const setUnitSystem = set;
