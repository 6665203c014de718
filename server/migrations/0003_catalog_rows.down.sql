DELETE FROM specialties;
DELETE FROM catalog_clocks;
