export * from '../../translation/totalsText';
