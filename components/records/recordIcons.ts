import type {WasteType} from '../../models/bag';
import type {HazardCategory} from '../../models/hazard';
import type {SpotType} from '../../models/inspection';
import type {IconName} from '../generic/Icon';

export const WASTE_TYPE_ICONS: Record<WasteType, IconName> = {
  plastic: 'bottle-soda-classic-outline',
  metal: 'nut',
  paper: 'newspaper-variant-outline',
  glass_nonhazard: 'bottle-wine-outline',
  textile: 'tshirt-crew-outline',
  rubber: 'tire',
  wood: 'pine-tree-variant-outline',
  fishing_gear: 'hook',
  mixed: 'shape-outline',
  other: 'dots-horizontal',
};

export const HAZARD_CATEGORY_ICONS: Record<HazardCategory, IconName> = {
  glass: 'glass-fragile',
  sharps: 'needle',
  battery: 'battery-alert-variant-outline',
  chemical_container: 'flask-outline',
  other: 'alert-outline',
};

export const SPOT_TYPE_ICONS: Record<SpotType, IconName> = {
  remaining_point: 'map-marker-outline',
  scattered_small: 'scatter-plot-outline',
  reclean_area: 'broom',
};
